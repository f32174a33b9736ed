import type { ChunkDocument } from '@protocol/frames';
import { maxBy, sumBy } from 'es-toolkit';
import type { WithId } from '@/hub/hubClient';
import type { Frame } from '../capture/frame';

/**
 * Selects the chunks of the newest frame of `requestId`. The other documents are left from an earlier request or
 * frame size. Returns null unless the chunks cover the frame, because deletes arrive one by one when capture stops.
 */
export function assembleFrame(documents: WithId<ChunkDocument>[], requestId: string): Frame | null {
  const requestChunks = documents.filter((chunk) => chunk.requestId === requestId);
  const newestChunk = maxBy(requestChunks, ({ sequenceNumber }) => sequenceNumber);
  if (!newestChunk) return null;
  const { frameWidth: width, frameHeight: height } = newestChunk;
  const chunks = requestChunks.filter((chunk) => chunk.frameWidth === width && chunk.frameHeight === height);
  const coveredArea = sumBy(chunks, (chunk) => chunk.width * chunk.height);
  return coveredArea >= width * height ? { width, height, chunks } : null;
}
