import { getChunkRectangles, getChunkSize } from '@/services/capture/chunkGrid';

/** The chunk documents of one whole frame. */
export function createChunkDocuments({
  width = 640,
  height = 160,
  sequenceNumber = 1,
  requestId = 'request-1',
} = {}) {
  return getChunkRectangles({ width, height }, getChunkSize({ width, height })).map((rectangle, index) => ({
    ...rectangle,
    id: String(index),
    requestId,
    mode: 'presenting',
    sequenceNumber,
    frameWidth: width,
    frameHeight: height,
    jpegBase64: `jpeg-${sequenceNumber}`,
  }));
}

/** A frame of one row, with one chunk for each of `jpegs`. */
export function createFrame(jpegs, height = 160) {
  const chunks = jpegs.map((jpegBase64, index) => ({
    id: String(index),
    x: index * 320,
    y: 0,
    width: 320,
    height,
    jpegBase64,
  }));
  return { width: jpegs.length * 320, height, chunks };
}

export function getJpegs(frame) {
  return frame.chunks.map(({ jpegBase64 }) => jpegBase64);
}
