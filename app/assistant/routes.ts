import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

export type AssistantRoutes = {
  Assistant: undefined;
};

export const ASSISTANT_SCREENS: ScreenDefinitions<AssistantRoutes> = {};
