const MAX_LAG_MS = 3_000;

export interface LagDetector {
  /** Call on arrival of a document written at `serverTime`. Returns whether it waited behind a backlog. */
  isLagging(serverTime: number): boolean;
}

/** Lag is the delay beyond the smallest one seen, so the offset between the two clocks cancels out. */
export function createLagDetector(): LagDetector {
  let minDelayMs = Infinity;

  return {
    isLagging(serverTime) {
      const delayMs = performance.now() - serverTime;
      minDelayMs = Math.min(minDelayMs, delayMs);
      return delayMs - minDelayMs > MAX_LAG_MS;
    },
  };
}
