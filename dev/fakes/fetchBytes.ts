import type { DownloadOptions } from '@/device/files';

export async function fetchBytes(
  url: string,
  { signal, onProgress }: DownloadOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(url, { signal });
  if (!response.ok || !response.body) throw new Error(`Download failed with status=${response.status}`);
  const reader = response.body.getReader();
  const parts: { offset: number; bytes: Uint8Array }[] = [];
  let byteCount = 0;
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    parts.push({ offset: byteCount, bytes: part.value });
    byteCount += part.value.length;
    onProgress(byteCount);
  }
  const content = new Uint8Array(byteCount);
  parts.forEach(({ offset, bytes }) => content.set(bytes, offset));
  return content;
}
