import { useCallback, useEffect, useRef, useState } from 'react';

import type { ProgressListener } from '@/lib/domain/slicedTask';

class CancellationError extends Error {
  override name = 'CancellationError';
}

export interface TaskStatus {
  title: string;
  /** From 0 to 1, in whole percent. */
  progress: number;
}

/** Runs one task at a time. Cancelling or unmounting stops it at its next progress report. */
export function useCancellableTask() {
  const [status, setStatus] = useState<TaskStatus | null>(null);
  const activeTask = useRef<{ isCancelled: boolean } | null>(null);

  const cancelTask = useCallback(() => {
    if (activeTask.current) activeTask.current.isCancelled = true;
  }, []);
  useEffect(() => cancelTask, [cancelTask]);

  /** Resolves with null when the task was cancelled or another is running. */
  const runTask = useCallback(
    async <Result>(title: string, run: (onProgress: ProgressListener) => Promise<Result>) => {
      if (activeTask.current) return null;
      const task = { isCancelled: false };
      let displayedProgress = 0;
      activeTask.current = task;
      setStatus({ title, progress: 0 });
      try {
        return await run((exactProgress) => {
          if (task.isCancelled) throw new CancellationError(`task "${title}" was cancelled`);
          const progress = Math.floor(exactProgress * 100) / 100;
          if (progress > displayedProgress) setStatus({ title, progress });
          displayedProgress = Math.max(displayedProgress, progress);
        });
      } catch (error) {
        if (error instanceof CancellationError) return null;
        throw error;
      } finally {
        activeTask.current = null;
        setStatus(null);
      }
    },
    []
  );

  return { status, runTask, cancelTask };
}
