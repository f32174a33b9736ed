import { delay } from 'es-toolkit';
import { startRepeatingTask } from '@/utils/repeatingTask';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

it.each([
  ['does not add the run time to the interval', [30, 30, 30], [0, 100, 200, 300, 400]],
  // A timeout of 0 ms fires after 1 ms.
  ['delays the run after a slow one, and does not catch up', [250], [0, 251, 350]],
])('%s', async (_, runDurations, expectedStartTimes) => {
  const startTimes = [];
  function runTask() {
    startTimes.push(Date.now());
    return delay(runDurations.shift() ?? 1);
  }
  startRepeatingTask({ task: runTask, intervalMs: 100, onError: jest.fn() });

  await jest.advanceTimersByTimeAsync(400);

  expect(startTimes).toEqual(expectedStartTimes);
});

it('reports each failed run and continues', async () => {
  const onError = jest.fn();
  startRepeatingTask({ task: () => Promise.reject(new Error('failed')), intervalMs: 100, onError });

  await jest.advanceTimersByTimeAsync(200);

  expect(onError).toHaveBeenCalledTimes(3);
});

it('reports no failure after it is stopped', async () => {
  const onError = jest.fn();
  const stopTask = startRepeatingTask({
    task: () => Promise.reject(new Error('failed')),
    intervalMs: 100,
    onError,
  });

  stopTask();
  await jest.advanceTimersByTimeAsync(200);

  expect(onError).not.toHaveBeenCalled();
});
