import { asyncNoop, noop } from 'es-toolkit';
import type { CapturedFrame, FrameOptions, ScreenCapture } from '@/device/screenCapture';
import { getChunkRectangles, type FrameSize } from '@/services/capture/chunkGrid';

export function getScaledSize({ width, height }: FrameSize, maxDimension: number): FrameSize {
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

function createContext({ width, height }: FrameSize): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('getContext("2d") returned null');
  return context;
}

/** The browser's equivalent of the native encoders. */
export function encodeCanvas(source: HTMLCanvasElement, options: FrameOptions): CapturedFrame {
  const size = getScaledSize(source, options.maxDimension);
  const frameContext = createContext(size);
  frameContext.imageSmoothingQuality = 'medium';
  frameContext.drawImage(source, 0, 0, size.width, size.height);
  const chunks = getChunkRectangles(size, options).map((rectangle) => {
    const chunkContext = createContext(rectangle);
    chunkContext.drawImage(frameContext.canvas, -rectangle.x, -rectangle.y);
    const dataUrl = chunkContext.canvas.toDataURL('image/jpeg', options.quality);
    return dataUrl.slice(dataUrl.indexOf(',') + 1);
  });
  return { ...size, chunks };
}

/** A capture that needs no consent and that the system never ends. */
export function createConsentedScreenCapture(captureFrame: ScreenCapture['captureFrame']): ScreenCapture {
  return {
    captureScope: 'screen',
    startCapture: async () => 'started',
    captureFrame,
    stopCapture: asyncNoop,
    addEndListener: () => noop,
  };
}

/** Captures the canvas that `renderScreen` returns. */
export function createCanvasScreenCapture(
  renderScreen: () => HTMLCanvasElement | Promise<HTMLCanvasElement>,
): ScreenCapture {
  return createConsentedScreenCapture(async (options) => encodeCanvas(await renderScreen(), options));
}
