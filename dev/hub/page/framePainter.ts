import { getChangedChunks, hasSameSize, type Frame, type FrameChunk } from '@/services/capture/frame';
import { createFrameBuffer } from '@/services/relay/frameBuffer';
import { getCanvasContext } from '@dev/scenes/canvas';

async function decodeChunk(chunk: FrameChunk): Promise<FrameChunk & { bitmap: ImageBitmap }> {
  const bytes = Uint8Array.from(atob(chunk.jpegBase64), (character) => character.charCodeAt(0));
  return { ...chunk, bitmap: await createImageBitmap(new Blob([bytes], { type: 'image/jpeg' })) };
}

/** Returns a function that submits a frame. A frame is painted whole, once its changed chunks are decoded. */
export function createFramePainter(
  canvas: HTMLCanvasElement,
  onError: (error: unknown) => void,
): (frame: Frame) => void {
  const context = getCanvasContext(canvas);
  const frameBuffer = createFrameBuffer();
  let paintedFrame: Frame | null = null;
  let lastPaint = Promise.resolve();

  async function paintFrame(frame: Frame): Promise<void> {
    const chunks = await Promise.all(getChangedChunks(paintedFrame, frame).map(decodeChunk));
    // Assigning a size clears the canvas, even when the size is unchanged.
    if (!hasSameSize(canvas, frame)) Object.assign(canvas, { width: frame.width, height: frame.height });
    for (const { id, bitmap, x, y } of chunks) {
      context.drawImage(bitmap, x, y);
      bitmap.close();
      frameBuffer.markChunkDrawn(id);
    }
    paintedFrame = frame;
  }

  frameBuffer.store.subscribe(({ hiddenFrame, visibleFrame }) => {
    const frame = hiddenFrame ?? visibleFrame;
    if (frame) lastPaint = lastPaint.then(() => paintFrame(frame)).catch(onError);
  });
  return frameBuffer.submitFrame;
}
