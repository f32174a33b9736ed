import { createBacklogMonitor } from '@/services/relay/backlogMonitor';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

/** Without `probeDelayMs`, the probe gets no snapshot. */
function startMonitor({ probeDelayMs, hasChunks = true } = {}) {
  const unsubscribe = jest.fn();
  const onBacklog = jest.fn();
  const listenToChunks = jest.fn((_, onChunks) => {
    if (probeDelayMs) setTimeout(() => onChunks([]), probeDelayMs);
    return unsubscribe;
  });
  const monitor = createBacklogMonitor({ listenToChunks }, onBacklog);
  monitor.recordStatus(0);
  if (hasChunks) monitor.recordChunks();
  return { monitor, listenToChunks, unsubscribe, onBacklog };
}

it('sends no probe while a status arrives every 2 s', () => {
  const { monitor, listenToChunks } = startMonitor();
  setInterval(() => monitor.recordStatus(Date.now()), 2_000);

  jest.advanceTimersByTime(60_000);

  expect(listenToChunks).not.toHaveBeenCalled();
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
  ['the presenter stalls and the probe succeeds', { probeDelayMs: 100 }],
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

it('removes the listener of a probe that has succeeded', () => {
  const { unsubscribe } = startMonitor({ probeDelayMs: 100 });

  jest.advanceTimersByTime(2_600);

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

it('removes the listener of a pending probe on stop()', () => {
  const { monitor, unsubscribe } = startMonitor();
  jest.advanceTimersByTime(3_000);

  monitor.stop();

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
