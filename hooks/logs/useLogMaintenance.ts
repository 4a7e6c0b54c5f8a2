import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { addLogEntries } from '@/lib/domain/logs/commands';
import type { LogEntryFields } from '@/lib/domain/logs/entryFields';
import type { Tank } from '@/lib/domain/schemas';

import { describeSavedEntries } from './savedMessage';

/** For a sheet that closes on save: logs the same maintenance in each tank, in one commit. */
export function useLogMaintenance() {
  const format = useFormat();
  const runCommand = useCommand({ isSingleUse: true });
  return (tanks: readonly Tank[], fields: Partial<LogEntryFields>) => {
    const location =
      tanks.length === 1 && tanks[0] ? tanks[0].name : format.formatCount(tanks.length, 'tank');
    return runCommand(
      addLogEntries,
      tanks.map((tank) => ({ ...fields, tankId: tank.id })),
      { message: (changes) => describeSavedEntries(format, changes, location) }
    );
  };
}
