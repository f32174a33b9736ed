import { sumBy } from 'es-toolkit';

const MAX_PENDING_WRITE_COUNT = 3;
/** Above the size of a reduced frame, so that motion is not limited to one frame per round trip. */
const MAX_PENDING_BYTES = 64 * 1024;
const MAX_ACK_DELAY_MS = 500;

/** A Firestore write cannot be cancelled, so frames are dropped before the write, while the window is closed. */
export interface WriteWindow {
  isOpen(): boolean;
  /** Holds a slot until `write` settles. A timeout would free the slot and leave the write queued. */
  trackWrite(byteCount: number, write: Promise<void>): Promise<void>;
}

export function createWriteWindow(): WriteWindow {
  const pendingWrites = new Set<{ byteCount: number; startedAt: number }>();

  return {
    isOpen() {
      const writes = [...pendingWrites];
      return (
        writes.length < MAX_PENDING_WRITE_COUNT &&
        sumBy(writes, ({ byteCount }) => byteCount) < MAX_PENDING_BYTES &&
        writes.every(({ startedAt }) => performance.now() - startedAt < MAX_ACK_DELAY_MS)
      );
    },
    trackWrite(byteCount, write) {
      const pendingWrite = { byteCount, startedAt: performance.now() };
      pendingWrites.add(pendingWrite);
      return write.finally(() => pendingWrites.delete(pendingWrite));
    },
  };
}
