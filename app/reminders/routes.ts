import type { ScreenDefinitions } from '@/app/navigation/screenDefinitions';

import { ReminderFormScreen } from './ReminderFormScreen';

export type RemindersRoutes = {
  ReminderForm:
    | { reminderId?: string; tankId?: string; roomId?: string; title?: string; dueAt?: string }
    | undefined;
};

export const REMINDERS_SCREENS: ScreenDefinitions<RemindersRoutes> = {
  ReminderForm: { component: ReminderFormScreen, presentation: 'form' },
};
