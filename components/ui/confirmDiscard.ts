import { requestConfirmation } from '@/lib/store/feedback';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard changes?',
    message: 'What you entered here hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
