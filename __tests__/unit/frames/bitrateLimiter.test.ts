import { createBitrateLimiter } from '@/services/capture/bitrateLimiter';

beforeEach(() => jest.useFakeTimers());

it('allows a burst of 375,000 bytes', () => {
  const limiter = createBitrateLimiter();

  expect([300_000, 75_000, 1].map(limiter.tryConsume)).toEqual([true, true, false]);
});

it('refills 37,500 bytes in 100 ms', () => {
  const limiter = createBitrateLimiter();
  limiter.tryConsume(375_000);

  jest.advanceTimersByTime(100);

  expect([37_501, 37_500].map(limiter.tryConsume)).toEqual([false, true]);
});

it('accumulates at most one burst while idle', () => {
  const limiter = createBitrateLimiter();

  jest.advanceTimersByTime(60_000);

  expect([375_000, 1].map(limiter.tryConsume)).toEqual([true, false]);
});

it('allows a frame larger than the burst when the bucket is full', () => {
  expect(createBitrateLimiter().tryConsume(750_000)).toBe(true);
});

it('repays the deficit of an oversized frame before the next frame', () => {
  const limiter = createBitrateLimiter();
  limiter.tryConsume(750_000);

  jest.advanceTimersByTime(1_000);

  expect(limiter.tryConsume(1)).toBe(false);
});
