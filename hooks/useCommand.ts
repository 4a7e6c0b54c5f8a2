import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useRef } from 'react';

import type { Command } from '@/lib/domain/command';
import { countChanges, type RecordChanges } from '@/lib/domain/records';
import { undoCommit } from '@/lib/domain/undo';
import { showToast } from '@/lib/store/feedback';

import { showError } from './errorMessages';
import { useRuntime } from './useRuntime';

const DOUBLE_TAP_WINDOW_MS = 500;

export interface RunCommandOptions {
  /** The text of the toast that offers Undo. Without it, the save is silent. */
  message?: string | ((changes: RecordChanges) => string);
  /** Replaces the error toast, for a form that shows the error at a field. */
  onError?: (error: unknown) => void;
}

/** Resolves with the changes, or with null when the command failed or was a double tap. */
export type RunCommand = <Input>(
  command: Command<Input>,
  input: Input,
  options?: RunCommandOptions
) => Promise<RecordChanges | null>;

interface Submission {
  command: unknown;
  inputJson: string;
  /** Infinity while the commit is running. */
  expiryTime: number;
}

/**
 * Commits a command, with a haptic tick, a toast with Undo, and errors in the keeper's words.
 * Repeating the same command and input at once counts as a double tap. With `isSingleUse`, for a
 * form or sheet that closes on save, every call after a successful one is ignored.
 */
export function useCommand({ isSingleUse = false } = {}): RunCommand {
  const { recordStore } = useRuntime();
  const lastSubmission = useRef<Submission | null>(null);

  return useCallback(
    async (command, input, { message, onError = showError } = {}) => {
      const submission = { command, inputJson: JSON.stringify(input), expiryTime: Infinity };
      const last = lastSubmission.current;
      const isRepeat = last?.command === command && last.inputJson === submission.inputJson;
      if (last && (isSingleUse || (isRepeat && Date.now() < last.expiryTime))) return null;
      lastSubmission.current = submission;

      try {
        const result = await recordStore.commit(command, input);
        submission.expiryTime = Date.now() + DOUBLE_TAP_WINDOW_MS;
        if (message && countChanges(result.changes) > 0) {
          const undo = () =>
            recordStore
              .commit(undoCommit, result)
              .then(() => showToast({ message: 'Undone', tone: 'info' }), showError);
          notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
          showToast({
            message: typeof message === 'string' ? message : message(result.changes),
            tone: 'success',
            action: { label: 'Undo', onPress: undo },
          });
        }
        return result.changes;
      } catch (error) {
        lastSubmission.current = null;
        onError(error);
        return null;
      }
    },
    [isSingleUse, recordStore]
  );
}
