import { sumBy, zipWith } from 'es-toolkit';
import type { ScreenCapture } from '@/device/screenCapture';
import { DEFAULT_CHUNK_SIZE, getChunkRectangles, getChunkSize } from './chunkGrid';
import { getChangedChunks, hasSameSize, type Frame } from './frame';
import { JPEG_QUALITY } from './frameSettings';
import { createMotionDetector } from './motionDetector';

const MOTION_MAX_DIMENSION = 480;

export interface FrameSource {
  /** Resolves with the current screen, at a lower resolution during motion, or null before the first image. */
  pullFrame(): Promise<Frame | null>;
}

function getChangedAreaRatio(previousFrame: Frame, frame: Frame): number {
  const changedArea = sumBy(getChangedChunks(previousFrame, frame), ({ width, height }) => width * height);
  return changedArea / (frame.width * frame.height);
}

export function createFrameSource(screenCapture: ScreenCapture, fullMaxDimension: number): FrameSource {
  const motionDetector = createMotionDetector();
  let chunkSize = DEFAULT_CHUNK_SIZE;
  let latestFrame: Frame | null = null;

  async function captureChangedFrame(maxDimension: number): Promise<Frame | null> {
    const captured = await screenCapture.captureFrame({ maxDimension, quality: JPEG_QUALITY, ...chunkSize });
    if (!captured) return null;
    // The grid depends on the frame size, which is known only after a capture.
    if (getChunkSize(captured).chunkHeight !== chunkSize.chunkHeight) {
      chunkSize = getChunkSize(captured);
      return captureChangedFrame(maxDimension);
    }
    const chunks = zipWith(
      getChunkRectangles(captured, chunkSize),
      captured.chunks,
      (rectangle, jpegBase64, index) => ({
        ...rectangle,
        id: String(index),
        jpegBase64,
      }),
    );
    return { width: captured.width, height: captured.height, chunks };
  }

  return {
    async pullFrame() {
      const previousFrame = latestFrame;
      const maxDimension = motionDetector.isInMotion() ? MOTION_MAX_DIMENSION : fullMaxDimension;
      latestFrame = (await captureChangedFrame(maxDimension)) ?? previousFrame;
      if (previousFrame && latestFrame && hasSameSize(previousFrame, latestFrame)) {
        motionDetector.recordFrame(getChangedAreaRatio(previousFrame, latestFrame));
      }
      return latestFrame;
    },
  };
}
