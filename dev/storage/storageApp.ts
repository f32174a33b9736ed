import { randomUUID } from 'node:crypto';
import cors from 'cors';
import express, { type Express, type Response } from 'express';
import { MAX_FILE_SIZE_BYTES } from '@protocol/limits';
import { parseMultipartUpload, type UploadedObject } from './multipartUpload';

interface StoredObject extends UploadedObject {
  bucket: string;
  name: string;
  downloadToken: string;
}

const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;

function sendError(response: Response, code: number, message: string): void {
  response.status(code).json({ error: { code, message } });
}

function sendMetadata(
  response: Response,
  { bucket, name, contentType, content, downloadToken }: StoredObject,
): void {
  response.json({ bucket, name, contentType, size: String(content.length), downloadTokens: downloadToken });
}

/**
 * Serves uploadBytes(), getMetadata(), getDownloadURL() and downloads of that URL, from memory.
 * It does not evaluate storage.rules.
 */
export function createStorageApp(): Express {
  const objects = new Map<string, StoredObject>();
  const app = express();
  app.use(cors());
  app.use(
    express.raw({ type: 'multipart/related', limit: MAX_FILE_SIZE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES }),
  );

  app.post('/v0/b/:bucket/o', (request, response) => {
    const { bucket } = request.params;
    const { name } = request.query;
    if (typeof name !== 'string') return sendError(response, 400, 'The query parameter name is required.');

    const upload = parseMultipartUpload(request.get('Content-Type') ?? '', request.body ?? Buffer.alloc(0));
    if (!upload) return sendError(response, 400, 'Expected the multipart/related body of uploadBytes().');

    const sizeBytes = upload.content.length;
    if (sizeBytes > MAX_FILE_SIZE_BYTES) {
      return sendError(
        response,
        413,
        `sizeBytes=${sizeBytes} exceeds MAX_FILE_SIZE_BYTES=${MAX_FILE_SIZE_BYTES}.`,
      );
    }

    const object = { ...upload, bucket, name, downloadToken: randomUUID() };
    objects.set(`${bucket}/${name}`, object);
    sendMetadata(response, object);
  });

  app.get('/v0/b/:bucket/o/:name', (request, response) => {
    const { bucket, name } = request.params;
    const object = objects.get(`${bucket}/${name}`);
    if (!object) return sendError(response, 404, `No object has name=${name}.`);
    if (request.query.alt !== 'media') return sendMetadata(response, object);
    if (request.query.token !== object.downloadToken) {
      return sendError(response, 403, 'The query parameter token does not match the download token.');
    }

    response.writeHead(200, {
      'Content-Type': object.contentType,
      'Content-Length': object.content.length,
      'Content-Disposition': 'attachment',
    });
    response.end(object.content);
  });

  return app;
}
