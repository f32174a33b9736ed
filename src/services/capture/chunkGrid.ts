import { MAX_CHUNK_COUNT } from '@protocol/limits';
import { MOTION_MAX_DIMENSION } from './frameSettings';

/** Chunks are wider than they are tall, because writing and typing advance along a line. */
const MIN_CHUNK_WIDTH = 320;
const MAX_CHUNK_WIDTH = 400;
/** In pixels. Smaller chunks save few bytes, and need more document writes. */
const MIN_CHUNK_AREA = 320 * 160;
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

function roundUpToBlock(length: number): number {
  return Math.ceil(length / JPEG_BLOCK_SIZE) * JPEG_BLOCK_SIZE;
}

/** Strips for a reduced frame. Otherwise the fewest columns, which leaves the most rows within MAX_CHUNK_COUNT. */
export function getChunkSize({ width, height }: FrameSize): ChunkSize {
  if (Math.max(width, height) <= MOTION_MAX_DIMENSION) {
    return { chunkWidth: MOTION_MAX_DIMENSION, chunkHeight: roundUpToBlock(height / MOTION_STRIP_COUNT) };
  }
  const columnCount = Math.ceil(width / MAX_CHUNK_WIDTH);
  const maxRowCount = Math.floor(MAX_CHUNK_COUNT / columnCount);
  const chunkWidth = roundUpToBlock(Math.max(MIN_CHUNK_WIDTH, width / columnCount));
  const chunkHeight = roundUpToBlock(Math.max(MIN_CHUNK_AREA / chunkWidth, height / maxRowCount));
  return { chunkWidth, chunkHeight };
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
