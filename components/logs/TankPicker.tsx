import { useMemo, type ReactNode } from 'react';

import { RecordThumbnail } from '@/components/photos/RecordThumbnail';
import { SelectField } from '@/components/ui/SelectField';
import { useAllRecords } from '@/hooks/useRecords';
import { countFishInTank, findRoomOfTank, selectTanks } from '@/lib/domain/tanks/selectors';

interface TankPickerProps {
  tankId: string;
  onChange: (tankId: string) => void;
  accessory: ReactNode;
}

export function TankPicker({ tankId, onChange, accessory }: TankPickerProps) {
  const records = useAllRecords();
  const options = useMemo(
    () =>
      selectTanks(records).map((tank) => ({
        value: tank.id,
        label: tank.name,
        detail: findRoomOfTank(records, tank)?.name,
        leading: (
          <RecordThumbnail
            ownerId={tank.id}
            isEmpty={countFishInTank(records, tank.id) === 0}
            className="size-8 rounded-lg"
          />
        ),
      })),
    [records]
  );
  return (
    <SelectField
      label="Tank"
      isLabelHidden
      options={options}
      value={tankId}
      onChange={onChange}
      accessory={accessory}
    />
  );
}
