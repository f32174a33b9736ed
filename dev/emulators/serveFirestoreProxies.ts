// Usage: tsx dev/emulators/serveFirestoreProxies.ts --port <Firestore emulator port> [--host <address>]
import { startTcpProxy } from '@dev/network/tcpProxy';
import { parseListenOptions } from '@dev/runner/listenOptions';
import { listProxyPorts } from './firestoreProxyPorts';

const { host, port: targetPort } = parseListenOptions(process.argv.slice(2));

for (const port of listProxyPorts(targetPort)) {
  void startTcpProxy({ targetPort, listenAddress: { host, port } });
}
