import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { LogEntryForm } from '@/components/logs/LogEntryForm';
import { MessageView } from '@/components/ui/MessageView';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAllRecords, useAreLogsLoaded } from '@/hooks/useRecords';
import { listActiveGroupsInTank } from '@/lib/domain/stock/selectors';

function LoadedLogEntryForm({
  params,
}: {
  params: ScreenProps<'LogEntryForm'>['route']['params'];
}) {
  // The form keeps the records that it opened with, so that a sync cannot discard what was typed.
  const [records] = useState(useAllRecords());
  const { entryId, groupId, broodId, type, breedingEvent } = params;
  const entry = entryId ? records.logEntry.get(entryId) : undefined;
  const tank = records.tank.get(entry?.tankId ?? params.tankId);

  if (!tank || (entryId && entry?.deleted !== false)) {
    return (
      <LogEntryMessage kind="noMatch" title={`This ${tank ? 'entry' : 'tank'} no longer exists`} />
    );
  }

  const groups = listActiveGroupsInTank(records, tank.id);
  const parentId = broodId ? records.brood.get(broodId)?.parentGroupIds[0] : undefined;
  const initialFields = entry ?? {
    type: type ?? ((groupId ?? broodId ?? breedingEvent) ? 'breeding' : 'maintenance'),
    breedingGroupId: groupId ?? parentId ?? (groups.length === 1 ? groups[0]?.id : null),
    breedingEvent,
    broodId,
  };
  return <LogEntryForm tank={tank} editedEntryId={entryId} initialFields={initialFields} />;
}

function LogEntryMessage(props: { kind: 'noMatch' | 'loading'; title: string }) {
  return (
    <Screen>
      <ScreenHeader title="Log entry" leading="close" />
      <ScreenScrollView>
        <MessageView {...props} />
      </ScreenScrollView>
    </Screen>
  );
}

export function LogEntryFormScreen({ route: { params } }: ScreenProps<'LogEntryForm'>) {
  const areLogsLoaded = useAreLogsLoaded();
  if (params.entryId && !areLogsLoaded)
    return <LogEntryMessage kind="loading" title="Loading the entry" />;
  return <LoadedLogEntryForm params={params} />;
}
