/** Lets timers, touches and rendering run between two parts of a long task. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

const TIME_SLICE_MS = 12;

/** Returns a function to await inside a long loop: it yields once per time slice. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart < TIME_SLICE_MS) return;
    await yieldToEventLoop();
    sliceStart = Date.now();
  };
}

/** Long enough for a tap's save and screen transition. */
const TOUCH_PAUSE_MS = 400;
let touchPause: Promise<void> | undefined;

/** Call it on each touch: tasks that use `createBackgroundSlicer` then wait for a moment. */
export function pauseBackgroundWork(): void {
  const pause = new Promise<void>((resolve) => setTimeout(resolve, TOUCH_PAUSE_MS)).then(() => {
    if (touchPause === pause) touchPause = undefined;
  });
  touchPause = pause;
}

/** As `createTimeSlicer`, for work that no touch waits for: it also gives way to touches. */
export function createBackgroundSlicer(): () => Promise<void> {
  const yieldIfDue = createTimeSlicer();
  return async () => {
    await yieldIfDue();
    while (touchPause) await touchPause;
  };
}

export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
