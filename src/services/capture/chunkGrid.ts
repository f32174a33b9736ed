import { MAX_CHUNK_COUNT } from '@protocol/limits';
import { MOTION_MAX_DIMENSION } from './frameSettings';

export const DEFAULT_CHUNK_SIZE: ChunkSize = { chunkWidth: 320, chunkHeight: 160 };
/** Chunks that align with JPEG blocks compress to the same pixels as a whole frame, so they show no seam. */
const JPEG_BLOCK_SIZE = 16;
/** Motion rewrites most chunks, and each costs a JPEG header, a write and a read per watcher, so it uses only three. */
const MOTION_STRIP_COUNT = 3;

export interface FrameSize {
  width: number;
  height: number;
}

export interface ChunkSize {
  chunkWidth: number;
  chunkHeight: number;
}

export interface Rectangle extends FrameSize {
  x: number;
  y: number;
}

function getRowHeight(frameHeight: number, rowCount: number): number {
  return Math.ceil(frameHeight / rowCount / JPEG_BLOCK_SIZE) * JPEG_BLOCK_SIZE;
}

/** Strips for a reduced frame. Otherwise the default size, made taller where a frame would exceed MAX_CHUNK_COUNT. */
export function getChunkSize({ width, height }: FrameSize): ChunkSize {
  if (Math.max(width, height) <= MOTION_MAX_DIMENSION) {
    return { chunkWidth: MOTION_MAX_DIMENSION, chunkHeight: getRowHeight(height, MOTION_STRIP_COUNT) };
  }
  const { chunkWidth, chunkHeight } = DEFAULT_CHUNK_SIZE;
  const maxRowCount = Math.floor(MAX_CHUNK_COUNT / Math.ceil(width / chunkWidth));
  return { chunkWidth, chunkHeight: Math.max(chunkHeight, getRowHeight(height, maxRowCount)) };
}

/** The row-major grid. The last column and row are clamped to the frame. */
export function getChunkRectangles(
  { width, height }: FrameSize,
  { chunkWidth, chunkHeight }: ChunkSize,
): Rectangle[] {
  const rectangles: Rectangle[] = [];
  for (let y = 0; y < height; y += chunkHeight) {
    for (let x = 0; x < width; x += chunkWidth) {
      rectangles.push({
        x,
        y,
        width: Math.min(chunkWidth, width - x),
        height: Math.min(chunkHeight, height - y),
      });
    }
  }
  return rectangles;
}
