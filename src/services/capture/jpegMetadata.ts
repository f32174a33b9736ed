const MARKER_LENGTH = 2;
const APP0_MARKER = 0xffe0;
/** APP14 selects the color transform, so it is not metadata. */
const APP13_MARKER = 0xffed;

function readUint16(bytes: string, offset: number): number {
  return bytes.charCodeAt(offset) * 256 + bytes.charCodeAt(offset + 1);
}

/**
 * Removes the leading APP1 to APP13 segments, such as Exif and the ICC profile, which an encoder repeats in every
 * chunk. Chunks are upright and in sRGB, as decoders assume without them.
 */
export function removeJpegMetadata(jpegBase64: string): string {
  const bytes = atob(jpegBase64);
  let header = bytes.slice(0, MARKER_LENGTH);
  let offset = MARKER_LENGTH;
  let marker = readUint16(bytes, offset);
  while (marker >= APP0_MARKER && marker <= APP13_MARKER) {
    const endOffset = offset + MARKER_LENGTH + readUint16(bytes, offset + MARKER_LENGTH);
    if (marker === APP0_MARKER) header += bytes.slice(offset, endOffset);
    offset = endOffset;
    marker = readUint16(bytes, offset);
  }
  return btoa(header + bytes.slice(offset));
}
