import type { CaptureMode } from '@protocol/commands';

export const JPEG_QUALITY = 0.6;
export const FRAME_STATUS_INTERVAL_MS = 2_000;

export const FRAME_SETTINGS: Record<CaptureMode, { framesPerSecond: number; maxDimension: number }> = {
  presenting: { framesPerSecond: 10, maxDimension: 1280 },
  demo: { framesPerSecond: 3, maxDimension: 640 },
};
