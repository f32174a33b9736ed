import { Transform } from 'node:stream';
import { startTcpProxy } from '@dev/network/tcpProxy';
import { addCleanup } from './cleanup';

/** A loopback proxy in front of one emulator port, with the faults of a bad network. */
export async function startFaultyNetwork(targetPort) {
  let fault = null;
  let remainingDownlinkBytes = Infinity;

  function createLink(direction) {
    // A TCP stream with a gap is unusable, so a connection that lost bytes stays silent for good.
    let hasLostBytes = false;
    return new Transform({
      transform(bytes, _encoding, callback) {
        if (direction === 'downlink') remainingDownlinkBytes -= bytes.length;
        if (fault === 'cut' || remainingDownlinkBytes < 0)
          return callback(new Error('Simulated connection reset'));
        hasLostBytes ||= fault === 'stall' || (fault === 'dropResponses' && direction === 'downlink');
        callback(null, hasLostBytes ? undefined : bytes);
      },
    });
  }

  const proxy = await startTcpProxy({
    targetPort,
    createUplink: () => createLink('uplink'),
    createDownlink: () => createLink('downlink'),
  });
  addCleanup(proxy.close);

  return {
    port: proxy.port,
    cutConnections() {
      fault = 'cut';
      proxy.resetConnections();
    },
    cutAfterBytes: (byteCount) => void (remainingDownlinkBytes = byteCount),
    stallConnections: () => void (fault = 'stall'),
    dropResponses: () => void (fault = 'dropResponses'),
    restoreNetwork() {
      fault = null;
      remainingDownlinkBytes = Infinity;
    },
  };
}
