import type { Operation } from '@/lib/domain/assistant/operations';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';

import { createDeviceStore } from './deviceStore';

export interface AiCommand {
  id: string;
  prompt: string;
  proposedOps: Operation[];
  status: 'proposed' | 'applied' | 'rejected' | 'failed';
  createdAt: string;
}

const MAX_COMMAND_COUNT = 100;
/** Keeps the stored value far below Android's 2 MB limit: an operation is about 300 bytes. */
const MAX_OPERATION_COUNT = 2000;

function truncateHistory(commands: AiCommand[]): AiCommand[] {
  let operationCount = 0;
  return commands.slice(0, MAX_COMMAND_COUNT).filter((command) => {
    operationCount += command.proposedOps.length;
    return operationCount <= MAX_OPERATION_COUNT;
  });
}

/** The latest commands of this device, newest first. */
export function createAssistantHistory(storage: KeyValueStorage) {
  const store = createDeviceStore(storage, 'assistantHistory', { commands: [] as AiCommand[] });
  void store.load();
  return {
    state: store.state,
    /** Adds the command or replaces it. The history is a convenience, so a failed write is ignored. */
    saveCommand: (command: AiCommand) =>
      store
        .update(({ commands }) => ({
          commands: truncateHistory([command, ...commands.filter(({ id }) => id !== command.id)]),
        }))
        .catch(() => undefined),
    clearCommands: () => store.update({ commands: [] }),
  };
}
