import { useMutation } from '@tanstack/react-query';

import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/hooks/useRuntime';
import { buildAssistantContext } from '@/lib/domain/assistant/request';
import type { AiCommand } from '@/lib/store/assistantHistory';

import { useAssistantHistory } from './useAssistantHistory';

export interface AssistantReply {
  command: AiCommand;
  question: string | null;
}

/** Sends a sentence to the server and adds it to the history. It changes no record. */
export function useAssistantRequest() {
  const { services, recordStore } = useRuntime();
  const format = useFormat();
  const history = useAssistantHistory();

  return useMutation({
    async mutationFn(prompt: string): Promise<AssistantReply> {
      const now = new Date();
      const context = buildAssistantContext(await recordStore.readAllRecords(), now, format);
      let command: AiCommand = {
        id: services.generateId(),
        prompt,
        proposedOps: [],
        status: 'failed',
        createdAt: now.toISOString(),
      };
      try {
        const { proposedOps, question } = await services.backend.proposeOperations({
          prompt,
          context,
        });
        if (proposedOps.length > 0) command = { ...command, proposedOps, status: 'proposed' };
        return { command, question };
      } finally {
        void history.saveCommand(command);
      }
    },
  });
}
