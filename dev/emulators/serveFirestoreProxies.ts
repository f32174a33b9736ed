// Usage: tsx dev/emulators/serveFirestoreProxies.ts --port <Firestore emulator port> [--host <address>]
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { noop } from 'es-toolkit';
import { parseListenOptions } from '@dev/runner/listenOptions';
import { listProxyPorts } from './firestoreProxyPorts';
import { LOOPBACK_HOST } from './ports';

const { host, port: firestorePort } = parseListenOptions(process.argv.slice(2));

function forwardConnection(client: Socket): void {
  const emulator = connect({ host: LOOPBACK_HOST, port: firestorePort, noDelay: true });
  // On an error pipeline() destroys both sockets, and the Firestore SDK reconnects.
  pipeline(client, emulator, client, noop);
}

for (const port of listProxyPorts(firestorePort)) {
  createServer({ noDelay: true }, forwardConnection).listen({ host, port });
}
