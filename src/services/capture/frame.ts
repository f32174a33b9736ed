import { sumBy } from 'es-toolkit';
import type { FrameSize, Rectangle } from './chunkGrid';

/** The path and the other fields of a chunk document, in Firestore's JSON encoding. */
const CHUNK_OVERHEAD_BYTES = 600;

export interface FrameChunk extends Rectangle {
  /** The index in the grid. */
  id: string;
  jpegBase64: string;
}

export interface Frame extends FrameSize {
  chunks: FrameChunk[];
}

export function hasSameSize(frame: FrameSize, otherFrame: FrameSize): boolean {
  return frame.width === otherFrame.width && frame.height === otherFrame.height;
}

export function getByteCount(chunks: FrameChunk[]): number {
  return sumBy(chunks, ({ jpegBase64 }) => jpegBase64.length + CHUNK_OVERHEAD_BYTES);
}

/** Every chunk counts as changed when there is no previous frame of the same size. */
export function getChangedChunks(previousFrame: Frame | null, frame: Frame): FrameChunk[] {
  if (!previousFrame || !hasSameSize(previousFrame, frame)) return frame.chunks;
  const previousJpegs = new Map(previousFrame.chunks.map(({ id, jpegBase64 }) => [id, jpegBase64]));
  return frame.chunks.filter(({ id, jpegBase64 }) => previousJpegs.get(id) !== jpegBase64);
}

/** The chunks that a smaller grid leaves behind. Every new listener would download them. */
export function getObsoleteChunkIds(previousFrame: Frame | null, frame: Frame): string[] {
  return previousFrame?.chunks.slice(frame.chunks.length).map(({ id }) => id) ?? [];
}
