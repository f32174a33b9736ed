import type { CaptureMode } from '@protocol/commands';
import type { ScreenCapture } from '@/device/screenCapture';
import type { FrameChannel } from '@/hub/hubClient';
import type { ReportError } from '@/utils/errorReporter';
import { startRepeatingTask } from '@/utils/repeatingTask';
import { combineUnsubscribes, type Unsubscribe } from '@/utils/subscriptions';
import { createBitrateLimiter } from './bitrateLimiter';
import { getByteCount, getChangedChunks, getObsoleteChunkIds, type Frame } from './frame';
import { FRAME_SETTINGS, FRAME_STATUS_INTERVAL_MS } from './frameSettings';
import { createFrameSource } from './frameSource';
import { removeJpegMetadata } from './jpegMetadata';
import { createWriteWindow } from './writeWindow';

/** Native capture ends after 20 s without a pull, so a closed write window must not suspend pulls for longer. */
const MAX_PULL_INTERVAL_MS = 5_000;

interface FrameSenderOptions {
  request: { requestId: string; mode: CaptureMode };
  screenCapture: ScreenCapture;
  channel: Pick<FrameChannel, 'writeChunks' | 'writeFrameStatus'>;
  reportError: ReportError;
  onCaptureError(error: unknown): void;
}

/** Writes the chunks that changed, at the mode's frame rate, until the returned function is called. */
export function startFrameSender(options: FrameSenderOptions): Unsubscribe {
  const { request, screenCapture, channel, reportError, onCaptureError } = options;
  const { framesPerSecond, maxDimension } = FRAME_SETTINGS[request.mode];
  const frameSource = createFrameSource(screenCapture, maxDimension);
  const writeWindow = createWriteWindow();
  const bitrateLimiter = createBitrateLimiter();
  let sentFrame: Frame | null = null;
  let sequenceNumber = 0;
  let pulledAt = performance.now();

  function writeFrame(frame: Frame): void {
    const changedChunks = getChangedChunks(sentFrame, frame).map((chunk) => ({
      ...chunk,
      jpegBase64: removeJpegMetadata(chunk.jpegBase64),
    }));
    const byteCount = getByteCount(changedChunks);
    if (changedChunks.length === 0 || !bitrateLimiter.tryConsume(byteCount)) return;
    sequenceNumber += 1;
    const frameFields = { ...request, sequenceNumber, frameWidth: frame.width, frameHeight: frame.height };
    const documents = changedChunks.map((chunk) => ({ ...chunk, ...frameFields }));
    const write = channel.writeChunks(documents, getObsoleteChunkIds(sentFrame, frame));
    sentFrame = frame;
    writeWindow.trackWrite(byteCount, write).catch((error) => {
      // The server now lacks these chunks, so the next write is a whole frame.
      sentFrame = null;
      reportError('capture.writeChunks', error);
    });
  }

  async function sendNextFrame(signal: AbortSignal): Promise<void> {
    if (!writeWindow.isOpen() && performance.now() - pulledAt < MAX_PULL_INTERVAL_MS) return;
    pulledAt = performance.now();
    const frame = await frameSource.pullFrame();
    if (frame && !signal.aborted && writeWindow.isOpen()) writeFrame(frame);
  }

  return combineUnsubscribes(
    startRepeatingTask({ task: sendNextFrame, intervalMs: 1_000 / framesPerSecond, onError: onCaptureError }),
    startRepeatingTask({
      task: () => channel.writeFrameStatus(request),
      intervalMs: FRAME_STATUS_INTERVAL_MS,
      onError: (error) => reportError('capture.writeFrameStatus', error),
    }),
  );
}
