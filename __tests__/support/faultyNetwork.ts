import { Transform } from 'node:stream';
import { startTcpProxy } from '@dev/network/tcpProxy';
import { addCleanup } from './cleanup';

/** A loopback proxy in front of one emulator port, with injectable network faults. */
export async function startFaultyNetwork(targetPort) {
  let fault = null;
  let remainingDownlinkBytes = Infinity;

  function createLink(direction) {
    // A TCP stream with a gap is unusable, so a connection that lost bytes forwards no further bytes.
    let hasLostBytes = false;
    return new Transform({
      transform(bytes, _encoding, callback) {
        if (direction === 'downlink') remainingDownlinkBytes -= bytes.length;
        if (fault === 'reset' || remainingDownlinkBytes < 0) {
          return callback(new Error('Simulated connection reset'));
        }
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
    resetConnections() {
      fault = 'reset';
      proxy.resetConnections();
    },
    resetAfterBytes(byteCount) {
      remainingDownlinkBytes = byteCount;
    },
    stallConnections() {
      fault = 'stall';
    },
    dropResponses() {
      fault = 'dropResponses';
    },
    restoreNetwork() {
      fault = null;
      remainingDownlinkBytes = Infinity;
    },
  };
}
