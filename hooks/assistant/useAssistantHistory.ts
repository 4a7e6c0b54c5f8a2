import { createInstanceHook } from '@/hooks/useRuntime';
import { createAssistantHistory } from '@/lib/store/assistantHistory';

export const useAssistantHistory = createInstanceHook(({ services }) =>
  createAssistantHistory(services.storage)
);
