export interface UploadedObject {
  contentType: string;
  content: Buffer;
}

const HEADER_TERMINATOR = '\r\n\r\n';

/**
 * Parses the `multipart/related` body of uploadBytes(): a JSON metadata part, then the content part.
 * Returns null when `contentTypeHeader` or `body` has another format.
 */
export function parseMultipartUpload(contentTypeHeader: string, body: Buffer): UploadedObject | null {
  const boundary = /^multipart\/related; boundary=(\w+)$/.exec(contentTypeHeader)?.[1];
  if (!boundary) return null;

  const contentPartPrefix = `\r\n--${boundary}\r\nContent-Type: `;
  const partStart = body.indexOf(contentPartPrefix);
  if (partStart === -1) return null;

  const headerEnd = body.indexOf(HEADER_TERMINATOR, partStart);
  const contentStart = headerEnd + HEADER_TERMINATOR.length;
  const contentEnd = body.lastIndexOf(`\r\n--${boundary}--`);
  if (headerEnd === -1 || contentEnd < contentStart) return null;

  return {
    contentType: body.toString('latin1', partStart + contentPartPrefix.length, headerEnd),
    content: body.subarray(contentStart, contentEnd),
  };
}
