import { createBackgroundSlicer, createTimeSlicer, pauseBackgroundWork } from './scheduling';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.runAllTimersAsync());

async function startAfterTouch(yieldIfDue) {
  const resume = jest.fn();
  pauseBackgroundWork();
  void yieldIfDue().then(resume);
  await jest.advanceTimersByTimeAsync(100);
  return resume;
}

test('background work resumes only once the pause after a touch is over', async () => {
  const resume = await startAfterTouch(createBackgroundSlicer());
  expect(resume).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(400);
  expect(resume).toHaveBeenCalled();
});

test('a touch does not pause foreground work', async () => {
  expect(await startAfterTouch(createTimeSlicer())).toHaveBeenCalled();
});
