import { PixelRatio } from 'react-native';
import type { FrameSize, Rectangle } from '@/services/capture/chunkGrid';

/**
 * Positions `chunk` in a frame that is scaled to fit `container` and centered. Its edges are rounded to device
 * pixels, not its size, so that neighbors share an edge at any scale.
 */
export function getChunkLayout(chunk: Rectangle, frame: FrameSize, container: FrameSize): Rectangle {
  const scale = Math.min(container.width / frame.width, container.height / frame.height);
  const offsetX = (container.width - frame.width * scale) / 2;
  const offsetY = (container.height - frame.height * scale) / 2;
  const left = PixelRatio.roundToNearestPixel(offsetX + chunk.x * scale);
  const top = PixelRatio.roundToNearestPixel(offsetY + chunk.y * scale);
  const right = PixelRatio.roundToNearestPixel(offsetX + (chunk.x + chunk.width) * scale);
  const bottom = PixelRatio.roundToNearestPixel(offsetY + (chunk.y + chunk.height) * scale);
  return { x: left, y: top, width: right - left, height: bottom - top };
}
