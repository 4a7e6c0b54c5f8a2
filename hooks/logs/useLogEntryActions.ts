import { useState } from 'react';

import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { addLogEntry, deleteLogEntry, updateLogEntry } from '@/lib/domain/logs/commands';
import type { Tank } from '@/lib/domain/schemas';

import type { LogEntryFormOutput } from './logEntryForm';
import { describeSavedEntries } from './savedMessage';

/** The commands of the Log Entry Form. Without `editedEntryId`, saving adds an entry. */
export function useLogEntryActions(tank: Tank, editedEntryId?: string) {
  const format = useFormat();
  const { generateId } = useServices();
  const runCommand = useCommand({ isSingleUse: true });
  const [entryId] = useState(() => editedEntryId ?? generateId());

  function saveEntry(values: LogEntryFormOutput & { broodId?: string | null }) {
    const fields = values.type === 'breeding' ? values : { ...values, broodId: null };
    if (editedEntryId) {
      return runCommand(updateLogEntry, { ...fields, entryId }, { message: 'Entry saved' });
    }
    return runCommand(
      addLogEntry,
      { ...fields, id: entryId, tankId: tank.id },
      { message: (changes) => describeSavedEntries(format, changes, tank.name) }
    );
  }

  const deleteEntry = () => runCommand(deleteLogEntry, { entryId }, { message: 'Entry deleted' });

  return { entryId, saveEntry, deleteEntry };
}
