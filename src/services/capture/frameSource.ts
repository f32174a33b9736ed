import { isEqual, sumBy, zipWith } from 'es-toolkit';
import type { ScreenCapture } from '@/device/screenCapture';
import { getChunkRectangles, getChunkSize } from './chunkGrid';
import { getByteCount, getChangedChunks, hasSameSize, type Frame } from './frame';
import { JPEG_QUALITY, MOTION_MAX_DIMENSION } from './frameSettings';
import { createMotionDetector, type FrameChange } from './motionDetector';

export interface FrameSource {
  /** Resolves with the current screen, at a lower resolution during motion, or null when there is none to send. */
  pullFrame(): Promise<Frame | null>;
}

function measureChange(previousFrame: Frame, frame: Frame): FrameChange {
  const changedChunks = getChangedChunks(previousFrame, frame);
  const changedArea = sumBy(changedChunks, ({ width, height }) => width * height);
  return { byteCount: getByteCount(changedChunks), areaRatio: changedArea / (frame.width * frame.height) };
}

/** Returns a function that captures at one resolution, and resolves null when the screen is unchanged. */
function createFrameReader(screenCapture: ScreenCapture, maxDimension: number): () => Promise<Frame | null> {
  // Any valid size serves for the first capture, which reports the frame size.
  let chunkSize = getChunkSize({ width: maxDimension, height: maxDimension });

  return async function readFrame(): Promise<Frame | null> {
    const captured = await screenCapture.captureFrame({ maxDimension, quality: JPEG_QUALITY, ...chunkSize });
    if (!captured) return null;
    // The grid depends on the frame size, which is unknown before the first capture and after a rotation.
    if (!isEqual(getChunkSize(captured), chunkSize)) {
      chunkSize = getChunkSize(captured);
      return readFrame();
    }
    const chunks = zipWith(
      getChunkRectangles(captured, chunkSize),
      captured.chunks,
      (rectangle, jpegBase64, index) => ({ ...rectangle, id: String(index), jpegBase64 }),
    );
    return { width: captured.width, height: captured.height, chunks };
  };
}

export function createFrameSource(screenCapture: ScreenCapture, fullMaxDimension: number): FrameSource {
  const motionDetector = createMotionDetector();
  const readFullFrame = createFrameReader(screenCapture, fullMaxDimension);
  const readReducedFrame = createFrameReader(screenCapture, MOTION_MAX_DIMENSION);
  let latestFrame: Frame | null = null;

  async function pullFrame(): Promise<Frame | null> {
    const previousFrame = latestFrame;
    const wasInMotion = motionDetector.isInMotion();
    latestFrame = (await (wasInMotion ? readReducedFrame() : readFullFrame())) ?? previousFrame;
    if (previousFrame && latestFrame && hasSameSize(previousFrame, latestFrame)) {
      motionDetector.recordChange(measureChange(previousFrame, latestFrame));
    }
    // A frame of the outgoing resolution would use up the bytes that the first one of the new resolution needs.
    if (motionDetector.isInMotion() !== wasInMotion) return pullFrame();
    return motionDetector.isSettling() ? null : latestFrame;
  }

  return { pullFrame };
}
