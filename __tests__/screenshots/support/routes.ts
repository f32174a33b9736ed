import { createServer } from 'node:http';
import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit';
import { listenOnLoopback } from '@tests/e2e/support/testSite';

const DOWNLOAD_URL_PATTERN = /alt=media/;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

export async function stallFunction(page: Page, functionName: string) {
  await page.route(`**/${functionName}`, noop);
}

export async function failFunction(page: Page, functionName: string) {
  await page.route(`**/${functionName}`, (route) => route.abort());
}

/** For the refusals that would take hundreds of requests to provoke. */
export async function refuseFunction(page: Page, functionName: string, reason: string) {
  const error = { status: 'RESOURCE_EXHAUSTED', message: reason, details: { reason } };
  await page.route(`**/${functionName}`, (route) =>
    route.fulfill({ status: 429, headers: CORS_HEADERS, json: { error } }),
  );
}

export async function failDownloads(page: Page) {
  await page.route(DOWNLOAD_URL_PATTERN, (route) => route.abort());
}

/** Each download receives `byteCount` bytes and then stays open. */
export async function stallDownloads(page: Page, byteCount: number) {
  const { url, stop } = await listenOnLoopback(
    createServer((_request, response) =>
      response.writeHead(200, CORS_HEADERS).write(Buffer.alloc(byteCount)),
    ),
    'http',
  );
  page.on('close', stop);
  await page.route(DOWNLOAD_URL_PATTERN, (route) => route.continue({ url }));
}
