/** At 10 fps, the bitrate limit passes five of every six frames of this size. */
const FRAME_BUDGET_BYTES = 45_000;
/** A short animation stays below this excess, and is sent at full resolution. */
const MAX_EXCESS_BYTES = 2 * FRAME_BUDGET_BYTES;
/** The full and reduced grids differ, so the `areaRatio` of one motion can be this much lower on the reduced grid. */
const AREA_RATIO_TOLERANCE = 0.25;
/** Changes that are further apart, such as those of a caret or a clock, do not continue a motion. */
const MAX_GAP_FRAME_COUNT = 3;
/** Longer than the pause between two swipes, because each return to full resolution costs a whole frame. */
const SETTLE_DELAY_MS = 600;

/** The chunks that differ between two consecutive frames of one size. */
export interface FrameChange {
  byteCount: number;
  /** Their share of the frame, from 0 to 1. */
  areaRatio: number;
}

/**
 * Motion starts when changes keep costing more than the bitrate limit allows. The bytes of a reduced frame do not
 * predict that cost, so motion ends by area: when the part of the screen that was moving stops changing.
 */
export interface MotionDetector {
  isInMotion(): boolean;
  /** Whether the motion has stopped, and SETTLE_DELAY_MS has yet to elapse. */
  isSettling(): boolean;
  recordChange(change: FrameChange): void;
}

interface Motion {
  thresholdAreaRatio: number;
  gapFrameCount: number;
  lastSeenAt: number;
}

function hasStopped({ gapFrameCount }: Motion): boolean {
  return gapFrameCount >= MAX_GAP_FRAME_COUNT;
}

/** Returns null when the motion has ended. */
function continueMotion(motion: Motion, { areaRatio }: FrameChange): Motion | null {
  const now = performance.now();
  if (areaRatio > motion.thresholdAreaRatio) {
    const lastSeenAt = hasStopped(motion) ? motion.lastSeenAt : now;
    return { ...motion, gapFrameCount: 0, lastSeenAt };
  }
  if (now - motion.lastSeenAt >= SETTLE_DELAY_MS) return null;
  return { ...motion, gapFrameCount: motion.gapFrameCount + 1 };
}

export function createMotionDetector(): MotionDetector {
  let excessBytes = 0;
  let motion: Motion | null = null;

  function detectStart({ byteCount, areaRatio }: FrameChange): Motion | null {
    // The excess of earlier frames decides, so a single page turn of any size is not motion.
    const hasStarted = byteCount > FRAME_BUDGET_BYTES && excessBytes > MAX_EXCESS_BYTES;
    excessBytes = hasStarted ? 0 : Math.max(0, excessBytes + byteCount - FRAME_BUDGET_BYTES);
    if (!hasStarted) return null;
    return {
      thresholdAreaRatio: Math.max(0, areaRatio - AREA_RATIO_TOLERANCE),
      gapFrameCount: 0,
      lastSeenAt: performance.now(),
    };
  }

  return {
    isInMotion: () => motion !== null,
    isSettling: () => motion !== null && hasStopped(motion),
    recordChange(change) {
      motion = motion ? continueMotion(motion, change) : detectStart(change);
    },
  };
}
