import Toast from 'react-native-toast-message';
import { create } from 'zustand';

export interface ToastContent {
  message: string;
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

export interface ConfirmationContent {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type ConfirmationRequest = ConfirmationContent & { resolve: (isConfirmed: boolean) => void };

export const TOAST_DURATION_MS = 6000;

export function showToast(content: ToastContent): void {
  Toast.show({ type: 'app', props: content, visibilityTime: TOAST_DURATION_MS });
}

export const useConfirmationStore = create<{ request: ConfirmationRequest | null }>(() => ({
  request: null,
}));

/** Shows the dialog and resolves with the answer. A dialog that is still open is cancelled. */
export function requestConfirmation(content: ConfirmationContent): Promise<boolean> {
  useConfirmationStore.getState().request?.resolve(false);
  return new Promise((resolvePromise) => {
    const resolve = (isConfirmed: boolean) => {
      useConfirmationStore.setState({ request: null });
      resolvePromise(isConfirmed);
    };
    useConfirmationStore.setState({ request: { ...content, resolve } });
  });
}
