const MAX_BYTES_PER_SECOND = 3_000_000 / 8;
const BURST_BYTES = MAX_BYTES_PER_SECOND;

/** A token bucket of bytes. */
export interface BitrateLimiter {
  /** Takes `byteCount` tokens and returns true, or returns false when they are not available yet. */
  tryConsume(byteCount: number): boolean;
}

export function createBitrateLimiter(): BitrateLimiter {
  let availableBytes = BURST_BYTES;
  let refilledAt = performance.now();

  return {
    tryConsume(byteCount) {
      const now = performance.now();
      availableBytes = Math.min(
        BURST_BYTES,
        availableBytes + ((now - refilledAt) / 1_000) * MAX_BYTES_PER_SECOND,
      );
      refilledAt = now;
      // A frame larger than the bucket waits for a full bucket and leaves a deficit.
      if (availableBytes < Math.min(byteCount, BURST_BYTES)) return false;
      availableBytes -= byteCount;
      return true;
    },
  };
}
