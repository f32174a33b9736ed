import { debounce } from 'es-toolkit';
import { FRAME_STATUS_INTERVAL_MS } from '../capture/frameSettings';
import { createLagDetector } from './lagDetector';

const STATUS_TIMEOUT_MS = FRAME_STATUS_INTERVAL_MS + 500;
const PROBE_TIMEOUT_MS = 1_500;

export interface BacklogMonitor {
  recordChunks(): void;
  recordStatus(serverTime: number): void;
  stop(): void;
}

interface BacklogMonitorOptions {
  /** Settles after a round trip on the stream that carries the frames. */
  probeConnection(): Promise<unknown>;
  onBacklog(): void;
}

/**
 * Detects that frames are queuing on one connection. A small backlog makes the status document late. A large one
 * stops it, because long polling delivers a response only when all of it has arrived. A stalled presenter also
 * stops it, so a probe distinguishes the two.
 */
export function createBacklogMonitor({ probeConnection, onBacklog }: BacklogMonitorOptions): BacklogMonitor {
  const lagDetector = createLagDetector();
  const scheduleProbe = debounce(startProbe, STATUS_TIMEOUT_MS);
  const scheduleProbeTimeout = debounce(onBacklog, PROBE_TIMEOUT_MS);
  // The first download has no timeout, or a very slow link would never complete a frame.
  let hasChunks = false;

  function startProbe(): void {
    scheduleProbeTimeout();
    // A failure is not a backlog, and the session's own heartbeat reports it.
    probeConnection().then(scheduleProbeTimeout.cancel, scheduleProbeTimeout.cancel);
  }

  return {
    recordChunks() {
      if (!hasChunks) scheduleProbe();
      hasChunks = true;
    },
    recordStatus(serverTime) {
      if (lagDetector.isLagging(serverTime)) onBacklog();
      else if (hasChunks) scheduleProbe();
    },
    stop() {
      scheduleProbe.cancel();
      scheduleProbeTimeout.cancel();
    },
  };
}
