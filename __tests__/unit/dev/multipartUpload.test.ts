import fc from 'fast-check';
import { parseMultipartUpload } from '@dev/storage/multipartUpload';

const HEADER = 'multipart/related; boundary=123';

function createBody(content) {
  return Buffer.concat([
    Buffer.from(
      '--123\r\nContent-Type: application/json\r\n\r\n{}\r\n--123\r\nContent-Type: image/png\r\n\r\n',
    ),
    Buffer.from(content),
    Buffer.from('\r\n--123--'),
  ]);
}

it('returns any content unchanged', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (content) => {
      expect(parseMultipartUpload(HEADER, createBody(content))).toEqual({
        contentType: 'image/png',
        content: Buffer.from(content),
      });
    }),
    { seed: 1 },
  );
});

it('keeps a boundary that is part of the content', () => {
  const upload = parseMultipartUpload(HEADER, createBody('a\r\n--123--b'));

  expect(upload.content.toString()).toBe('a\r\n--123--b');
});

it('returns null for a truncated body', () => {
  const body = createBody('content');

  fc.assert(
    fc.property(fc.nat(body.length - 1), (length) => {
      expect(parseMultipartUpload(HEADER, body.subarray(0, length))).toBeNull();
    }),
    { seed: 1 },
  );
});

it('returns null for another content type', () => {
  expect(parseMultipartUpload('application/json', createBody('content'))).toBeNull();
});
