// Usage: tsx dev/preview/serveExport.ts --port <number> [--host <address>]
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import express from 'express';
import { parseListenOptions } from '@dev/runner/listenOptions';
import { OFFLINE_ENVIRONMENT } from '@dev/runner/supervisor';

const { host, port } = parseListenOptions(process.argv.slice(2));
const outputDirectory = path.resolve('build/preview');

execFileSync('expo', ['export', '--platform', 'web', '--output-dir', outputDirectory], {
  cwd: __dirname,
  env: { ...process.env, ...OFFLINE_ENVIRONMENT },
  stdio: 'inherit',
});
express().use(express.static(outputDirectory)).listen(port, host);
