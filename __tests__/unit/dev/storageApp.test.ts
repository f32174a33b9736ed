import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { deleteApp } from 'firebase/app';
import { getDownloadURL, getMetadata, ref, uploadBytes } from 'firebase/storage';
import { createEmulatorClient } from '@dev/emulators/emulatorClient';
import { TEST_PORTS } from '@dev/emulators/ports';
import { createStorageApp } from '@dev/storage/storageApp';

const content = randomBytes(70_000);
let server;
let client;
let fileReference;

beforeAll(async () => {
  server = createStorageApp().listen(0, '127.0.0.1');
  await once(server, 'listening');
  client = createEmulatorClient({
    host: '127.0.0.1',
    ports: { ...TEST_PORTS, storage: server.address().port },
  });
  fileReference = ref(client.storage, 'classes/c1/transfers/t1');
  await uploadBytes(fileReference, content, { contentType: 'application/pdf' });
});

afterAll(async () => {
  await deleteApp(client.app);
  server.closeAllConnections();
  await once(server.close(), 'close');
});

it('reports the size and type of an upload', async () => {
  expect(await getMetadata(fileReference)).toMatchObject({ size: 70_000, contentType: 'application/pdf' });
});

it('serves the uploaded bytes at the download URL', async () => {
  const response = await fetch(await getDownloadURL(fileReference));

  expect(content.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

it.each([
  ['Content-Length', '70000'],
  ['Access-Control-Allow-Origin', '*'],
])('sends %s with a download', async (headerName, expectedValue) => {
  const response = await fetch(await getDownloadURL(fileReference));

  expect(response.headers.get(headerName)).toBe(expectedValue);
});

it('refuses a download with a wrong token', async () => {
  const url = new URL(await getDownloadURL(fileReference));
  url.searchParams.set('token', 'wrong');

  expect((await fetch(url)).status).toBe(403);
});

it('reports a missing object', async () => {
  await expect(getDownloadURL(ref(client.storage, 'missing'))).rejects.toMatchObject({
    code: 'storage/object-not-found',
  });
});

it('refuses an upload that is not multipart', async () => {
  const url = `http://127.0.0.1:${server.address().port}/v0/b/bucket/o?name=a`;

  expect((await fetch(url, { method: 'POST', body: 'text' })).status).toBe(400);
});
