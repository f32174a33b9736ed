const MIN_MOTION_AREA_RATIO = 0.6;
/** One large change is a page turn, which is sent at full resolution. */
const MIN_MOTION_FRAME_COUNT = 2;
const SETTLE_DELAY_MS = 500;

export interface MotionDetector {
  isInMotion(): boolean;
  /** `changedAreaRatio` is the share of the frame that differs from the previous one, from 0 to 1. */
  recordFrame(changedAreaRatio: number): void;
}

export function createMotionDetector(): MotionDetector {
  let isInMotion = false;
  let motionFrameCount = 0;
  let lastMotionAt = 0;

  return {
    isInMotion: () => isInMotion,
    recordFrame(changedAreaRatio) {
      if (changedAreaRatio >= MIN_MOTION_AREA_RATIO) {
        motionFrameCount += 1;
        lastMotionAt = performance.now();
        if (motionFrameCount >= MIN_MOTION_FRAME_COUNT) isInMotion = true;
      } else {
        motionFrameCount = 0;
        if (performance.now() - lastMotionAt >= SETTLE_DELAY_MS) isInMotion = false;
      }
    },
  };
}
