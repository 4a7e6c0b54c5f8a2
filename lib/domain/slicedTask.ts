import { createTimeSlicer } from '@/lib/utils/scheduling';

/**
 * A pure computation that can pause. Each `yield` gives its progress from 0 to 1, and is a point
 * where `runInSlices` may let the event loop run.
 */
export type SlicedTask<Result> = Generator<number, Result, void>;

/** Receives a fraction from 0 to 1. An error that it throws cancels the task. */
export type ProgressListener = (progress: number) => void;

const BATCH_SIZE = 100;

export const ignoreProgress: ProgressListener = () => undefined;

/** Maps a step's progress onto the range from `start` to `end` of the whole task. */
export function scaleProgress(
  listener: ProgressListener,
  start: number,
  end: number
): ProgressListener {
  return (progress) => listener(start + (end - start) * progress);
}

/** As `scaleProgress`, for a step that a task runs with `yield*`. */
export function* scaleTask<Result>(
  task: SlicedTask<Result>,
  start: number,
  end: number
): SlicedTask<Result> {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    yield start + (end - start) * step.value;
  }
}

export function* visitItems<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void
): SlicedTask<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield start / items.length;
    items.slice(start, start + BATCH_SIZE).forEach((item, index) => visit(item, start + index));
  }
}

export function runToCompletion<Result>(task: SlicedTask<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}

/** A task that fits in one time slice sets no timer. */
export async function runInSlices<Result>(
  task: SlicedTask<Result>,
  onProgress = ignoreProgress
): Promise<Result> {
  const yieldIfDue = createTimeSlicer();
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    onProgress(step.value);
    await yieldIfDue();
  }
}
