import { debounce } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getChangedChunks, hasSameSize, type Frame } from '../capture/frame';

/** An image view that never reports back must not freeze the stream. */
const DRAW_TIMEOUT_MS = 1_000;

export interface FrameLayers {
  visibleFrame: Frame | null;
  /** A frame of a new size. It is drawn hidden, and replaces `visibleFrame` when all of its chunks are decoded. */
  hiddenFrame: Frame | null;
}

/** Passes frames to the view one at a time, and skips to the newest when the view is slower than the stream. */
export interface FrameBuffer {
  store: StoreApi<FrameLayers>;
  submitFrame(frame: Frame): void;
  markChunkDrawn(chunkId: string): void;
  clear(): void;
}

export function createFrameBuffer(): FrameBuffer {
  const store = createStore<FrameLayers>(() => ({ visibleFrame: null, hiddenFrame: null }));
  const scheduleDrawTimeout = debounce(finishDrawing, DRAW_TIMEOUT_MS);
  let undrawnChunkIds = new Set<string>();
  let nextFrame: Frame | null = null;

  function submitFrame(frame: Frame): void {
    if (undrawnChunkIds.size > 0) {
      nextFrame = frame;
      return;
    }
    nextFrame = null;
    const { visibleFrame } = store.getState();
    undrawnChunkIds = new Set(getChangedChunks(visibleFrame, frame).map(({ id }) => id));
    if (undrawnChunkIds.size === 0) return;
    scheduleDrawTimeout();
    store.setState(
      visibleFrame && hasSameSize(visibleFrame, frame) ? { visibleFrame: frame } : { hiddenFrame: frame },
    );
  }

  function finishDrawing(): void {
    scheduleDrawTimeout.cancel();
    undrawnChunkIds.clear();
    const { hiddenFrame } = store.getState();
    if (hiddenFrame) store.setState({ visibleFrame: hiddenFrame, hiddenFrame: null });
    if (nextFrame) submitFrame(nextFrame);
  }

  return {
    store,
    submitFrame,
    markChunkDrawn(chunkId) {
      if (undrawnChunkIds.delete(chunkId) && undrawnChunkIds.size === 0) finishDrawing();
    },
    clear() {
      scheduleDrawTimeout.cancel();
      undrawnChunkIds.clear();
      nextFrame = null;
      store.setState(store.getInitialState());
    },
  };
}
