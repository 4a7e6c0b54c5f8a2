import { useState } from 'react';

import { usePhotoDraft } from '@/hooks/photos/usePhotoDraft';
import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import type { SecondParent } from '@/lib/domain/breeding/commands';
import { deleteLogEntry } from '@/lib/domain/logs/commands';
import { saveLogEntry } from '@/lib/domain/logs/saveLogEntry';
import type { Tank } from '@/lib/domain/schemas';

import type { LogEntryFormOutput } from './logEntryForm';
import { describeSavedEntries } from './savedMessage';

/** The commands of the Log Entry Form. Without `editedEntryId`, saving adds an entry. */
export function useLogEntryActions(tank: Tank, editedEntryId?: string) {
  const format = useFormat();
  const { generateId } = useServices();
  const runCommand = useCommand({ isSingleUse: true });
  const [entryId] = useState(() => editedEntryId ?? generateId());
  const photoDraft = usePhotoDraft(editedEntryId);

  function saveEntry(values: LogEntryFormOutput & SecondParent & { broodId?: string | null }) {
    const isNew = editedEntryId === undefined;
    const broodId = values.type === 'breeding' ? values.broodId : null;
    const fields = { ...values, broodId, tankId: tank.id };
    return photoDraft.saveDraft((photoEdits) =>
      runCommand(
        saveLogEntry,
        { entryId, isNew, fields, photoEdits },
        {
          message: (changes) =>
            isNew ? describeSavedEntries(format, changes, tank.name) : 'Entry saved',
        }
      )
    );
  }

  const deleteEntry = () => runCommand(deleteLogEntry, { entryId }, { message: 'Entry deleted' });

  return { entryId, photoDraft, saveEntry, deleteEntry };
}
