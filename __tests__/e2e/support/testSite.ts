import { once } from 'node:events';
import type { Server } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { generate as generateCertificate } from 'selfsigned';
import { LOOPBACK_HOST } from '@dev/emulators/ports';

export const SITE_HTML = `<!doctype html>
<html lang="zh-Hant-TW"><meta charset="utf-8"><title>方程式練習</title>
<body style="margin: 24px; background: white; font: 16px/1.75 sans-serif">
<h1>方程式練習</h1><ol><li>3x + 25 = 70<li>5x − 8 = 2x + 13<li>4(x − 2) = 20</ol>`;

export async function listenOnLoopback(server: Server, protocol: 'http' | 'https') {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    url: `${protocol}://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}/`,
    stop: () => server.close().closeAllConnections(),
  };
}

export async function startTestSite() {
  const { private: key, cert } = await generateCertificate([{ name: 'commonName', value: LOOPBACK_HOST }], {
    algorithm: 'sha256',
    keySize: 2048,
  });
  const server = createServer({ key, cert }, (_request, response) =>
    response.writeHead(200, { 'Content-Type': 'text/html' }).end(SITE_HTML),
  );
  return listenOnLoopback(server, 'https');
}
