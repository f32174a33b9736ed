import { noop } from 'es-toolkit';
import { createBacklogMonitor } from '@/services/relay/backlogMonitor';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

/** By default, the probe never settles. */
function startMonitor({ runProbe = () => new Promise(noop), hasChunks = true } = {}) {
  const callbacks = { probeConnection: jest.fn(runProbe), onBacklog: jest.fn() };
  const monitor = createBacklogMonitor(callbacks);
  monitor.recordStatus(0);
  if (hasChunks) monitor.recordChunks();
  return { monitor, ...callbacks };
}

it('sends no probe while a status arrives every 2 s', () => {
  const { monitor, probeConnection } = startMonitor();
  setInterval(() => monitor.recordStatus(Date.now()), 2_000);

  jest.advanceTimersByTime(60_000);

  expect(probeConnection).not.toHaveBeenCalled();
});

it.each([
  [3_999, 0],
  [4_000, 1],
])('after %i ms with no status and no probe result, has reported %i backlogs', (elapsedMs, expectedCount) => {
  const { onBacklog } = startMonitor();

  jest.advanceTimersByTime(elapsedMs);

  expect(onBacklog).toHaveBeenCalledTimes(expectedCount);
});

it('reports a backlog when chunks keep arriving without a status', () => {
  const { monitor, onBacklog } = startMonitor();
  setInterval(monitor.recordChunks, 300);

  jest.advanceTimersByTime(4_000);

  expect(onBacklog).toHaveBeenCalledTimes(1);
});

it('reports a backlog when a status arrives more than 3 s late', () => {
  const { monitor, onBacklog } = startMonitor();
  jest.advanceTimersByTime(3_200);

  monitor.recordStatus(100);

  expect(onBacklog).toHaveBeenCalledTimes(1);
});

it.each([
  ['the presenter stalls and the probe succeeds', { runProbe: async () => {} }],
  ['the probe fails', { runProbe: () => Promise.reject(new Error('unavailable')) }],
  ['the first frame is still downloading', { hasChunks: false }],
])('reports no backlog when %s', async (_, options) => {
  const { onBacklog } = startMonitor(options);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(onBacklog).not.toHaveBeenCalled();
});

it.each([1_000, 3_000])('reports no backlog after stop() at %i ms', (stopTimeMs) => {
  const { monitor, onBacklog } = startMonitor();
  jest.advanceTimersByTime(stopTimeMs);

  monitor.stop();
  jest.advanceTimersByTime(60_000);

  expect(onBacklog).not.toHaveBeenCalled();
});
