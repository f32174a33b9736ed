import { debounce, noop } from 'es-toolkit';
import type { FrameChannel } from '@/hub/hubClient';
import { combineUnsubscribes, type Unsubscribe } from '@/utils/subscriptions';
import { FRAME_STATUS_INTERVAL_MS } from '../capture/frameSettings';
import { createLagDetector } from './lagDetector';

const STATUS_TIMEOUT_MS = FRAME_STATUS_INTERVAL_MS + 500;
const PROBE_TIMEOUT_MS = 1_500;
/** No student has this id, so its query is an empty round trip on the stream that carries the frames. */
const PROBE_STUDENT_ID = 'probe';

export interface BacklogMonitor {
  recordChunks(): void;
  recordStatus(serverTime: number): void;
  stop(): void;
}

/**
 * Detects that frames are queuing on one connection. A small backlog makes the status document late. A large one
 * stops it, because long polling delivers a response only when all of it has arrived. A stalled presenter also
 * stops it, so a probe distinguishes the two.
 */
export function createBacklogMonitor(
  channel: Pick<FrameChannel, 'listenToChunks'>,
  onBacklog: () => void,
): BacklogMonitor {
  const lagDetector = createLagDetector();
  const scheduleProbe = debounce(startProbe, STATUS_TIMEOUT_MS);
  let stopProbe: Unsubscribe = noop;
  // The first download has no timeout, or a very slow link would never complete a frame.
  let hasChunks = false;

  function startProbe(): void {
    const timer = setTimeout(onBacklog, PROBE_TIMEOUT_MS);
    const unsubscribe = channel.listenToChunks(PROBE_STUDENT_ID, () => stopProbe());
    stopProbe = combineUnsubscribes(unsubscribe, () => clearTimeout(timer));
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
      stopProbe();
    },
  };
}
