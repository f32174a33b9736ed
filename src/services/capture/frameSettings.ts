import type { CaptureMode } from '@protocol/commands';
import { MAX_DEMO_LONG_EDGE_PX, MAX_PRESENTING_LONG_EDGE_PX } from '@protocol/limits';

export const JPEG_QUALITY = 0.6;
export const MOTION_MAX_DIMENSION = 480;
export const FRAME_STATUS_INTERVAL_MS = 2_000;

export const FRAME_SETTINGS: Record<CaptureMode, { framesPerSecond: number; maxDimension: number }> = {
  presenting: { framesPerSecond: 10, maxDimension: MAX_PRESENTING_LONG_EDGE_PX },
  demo: { framesPerSecond: 3, maxDimension: MAX_DEMO_LONG_EDGE_PX },
};
