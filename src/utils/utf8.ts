export function getUtf8ByteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}
