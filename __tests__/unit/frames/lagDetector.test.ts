import { createLagDetector } from '@/services/relay/lagDetector';

beforeEach(() => jest.useFakeTimers());

/** Delivers one document, written 10 s after the previous one, with each delay. */
function getLagStates(delays, clockOffsetMs = 0) {
  const detector = createLagDetector();
  const startedAt = performance.now();
  return delays.map((delayMs, index) => {
    const writtenAt = startedAt + index * 10_000;
    jest.advanceTimersByTime(writtenAt + delayMs - performance.now());
    return detector.isLagging(writtenAt + clockOffsetMs);
  });
}

it('reports a delay more than 3 s above the smallest one', () => {
  expect(getLagStates([100, 3_100, 3_101])).toEqual([false, false, true]);
});

it('measures from the smallest delay, which need not be the first', () => {
  expect(getLagStates([2_000, 100, 3_200])).toEqual([false, false, true]);
});

it('reports no lag for a constant delay', () => {
  expect(getLagStates([5_000, 5_000])).toEqual([false, false]);
});

it.each([-86_400_000, 86_400_000])('is unaffected by a clock offset of %i ms', (clockOffsetMs) => {
  expect(getLagStates([100, 200, 4_000], clockOffsetMs)).toEqual([false, false, true]);
});
