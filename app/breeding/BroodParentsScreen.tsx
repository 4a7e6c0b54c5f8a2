import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { ParentFields, type Parents } from '@/components/breeding/ParentFields';
import { MissingRecordSheet } from '@/components/stock/MissingRecord';
import { SheetSubmit } from '@/components/stock/SheetSubmit';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useCommand } from '@/hooks/useCommand';
import { useRecords } from '@/hooks/useRecords';
import { changeBroodParents } from '@/lib/domain/breeding/commands';
import { findBrood } from '@/lib/domain/breeding/selectors';
import type { Brood } from '@/lib/domain/schemas';

const TITLE = 'Change parents';

function BroodParentsSheet({ brood: { id: broodId, parentGroupIds } }: { brood: Brood }) {
  const navigation = useNavigation();
  const runCommand = useCommand({ isSingleUse: true });
  const [groupId = '', secondGroupId = null] = parentGroupIds;
  const [parents, setParents] = useState<Parents>({ groupId, secondGroupId });

  async function saveParents() {
    const input = { broodId, ...parents };
    if (await runCommand(changeBroodParents, input, { message: 'Parents changed' })) {
      navigation.goBack();
    }
  }

  return (
    <SheetScreen
      title={TITLE}
      subtitle="The lineage of the brood’s offspring changes with them."
      footer={<SheetSubmit label="Save parents" onPress={saveParents} />}
    >
      <ParentFields value={parents} onChange={setParents} broodId={broodId} />
    </SheetScreen>
  );
}

export function BroodParentsScreen({ route }: ScreenProps<'BroodParents'>) {
  const brood = useRecords((records) => findBrood(records, route.params.broodId));
  if (!brood) return <MissingRecordSheet title={TITLE} noun="brood" />;
  return <BroodParentsSheet brood={brood} />;
}
