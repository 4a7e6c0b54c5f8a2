import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

import { AssistantScreen } from './AssistantScreen';

export type AssistantRoutes = {
  Assistant: undefined;
};

export const ASSISTANT_SCREENS: ScreenDefinitions<AssistantRoutes> = {
  Assistant: { component: AssistantScreen, presentation: 'detail' },
};
