import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { PassThrough, pipeline, type Duplex } from 'node:stream';
import { LOOPBACK_HOST } from '@dev/emulators/ports';

export interface TcpProxyOptions {
  targetPort: number;
  /** Defaults to a free loopback port. */
  listenAddress?: { host: string; port: number };
  /** Each factory is called once per connection, and its stream carries that direction's bytes. */
  createUplink?(): Duplex;
  createDownlink?(): Duplex;
}

export interface TcpProxy {
  port: number;
  /** Sends a TCP reset on every open connection. */
  resetConnections(): void;
  close(): Promise<void>;
}

// A socket that closed on its peer's FIN would end the pipeline while delayed bytes are still in transit.
const SOCKET_OPTIONS = { noDelay: true, allowHalfOpen: true };

function createPassThrough(): Duplex {
  return new PassThrough();
}

/** Forwards `listenAddress` to `targetPort` on loopback. */
export async function startTcpProxy({
  targetPort,
  listenAddress = { host: LOOPBACK_HOST, port: 0 },
  createUplink = createPassThrough,
  createDownlink = createPassThrough,
}: TcpProxyOptions): Promise<TcpProxy> {
  const clients = new Set<Socket>();
  const server = createServer(SOCKET_OPTIONS, (client) => {
    const target = connect({ host: LOOPBACK_HOST, port: targetPort, ...SOCKET_OPTIONS });
    clients.add(client);
    // On an error pipeline() destroys both sockets.
    pipeline(client, createUplink(), target, createDownlink(), client, () => clients.delete(client));
  });
  await once(server.listen(listenAddress), 'listening');

  function resetConnections(): void {
    clients.forEach((client) => client.resetAndDestroy());
  }

  return {
    port: (server.address() as AddressInfo).port,
    resetConnections,
    async close() {
      clients.forEach((client) => client.destroy());
      await once(server.close(), 'close');
    },
  };
}
