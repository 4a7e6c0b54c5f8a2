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
