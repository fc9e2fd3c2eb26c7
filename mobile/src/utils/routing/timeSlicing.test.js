import { runInTimeSlices, scaleProgress } from './timeSlicing';

/** Each step advances the fake clock by more than one time slice. */
function* runSlowTask(completedSteps = []) {
  for (const progress of [0.25, 0.5]) {
    jest.advanceTimersByTime(20);
    completedSteps.push(progress);
    yield progress;
  }
  return 'result';
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout'] }));
afterEach(() => jest.useRealTimers());

test('resolves to the return value of the task', async () => {
  expect(await runInTimeSlices(runSlowTask(), {})).toBe('result');
});

test('lets a timer run between two time slices', async () => {
  const events = [];
  setTimeout(() => events.push('timer'), 0);

  await runInTimeSlices(runSlowTask(events), {});

  expect(events).toEqual([0.25, 'timer', 0.5]);
});

test('reports progress after each time slice and at the end', async () => {
  const onProgress = jest.fn();

  await runInTimeSlices(runSlowTask(), { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [1]]);
});

test('rejects with an AbortError once the signal is aborted', async () => {
  const controller = new AbortController();

  const promise = runInTimeSlices(runSlowTask(), { signal: controller.signal });
  controller.abort();

  await expect(promise).rejects.toMatchObject({ name: 'AbortError' });
});

test('scaleProgress maps the progress of a task into the given range', () => {
  expect([...scaleProgress(runSlowTask(), 0.5, 1)]).toEqual([0.625, 0.75]);
});
