// Usage: tsx dev/storage/serve.ts --port <number> [--host <address>]
import { createServer } from 'node:http';
import { parseListenOptions } from '@dev/runner/listenOptions';
import { createStorageApp } from './storageApp';

createServer(createStorageApp()).listen(parseListenOptions(process.argv.slice(2)));
