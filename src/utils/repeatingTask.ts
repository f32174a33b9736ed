import type { Unsubscribe } from './subscriptions';

interface RepeatingTaskOptions {
  /** `signal` is aborted when the repetition is stopped. */
  task(signal: AbortSignal): Promise<void>;
  intervalMs: number;
  onError(error: unknown): void;
}

/** Runs `task` now and then once per `intervalMs`. Runs never overlap: a slow run delays the next one. */
export function startRepeatingTask({ task, intervalMs, onError }: RepeatingTaskOptions): Unsubscribe {
  const controller = new AbortController();
  const { signal } = controller;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = performance.now();

  async function runTask(): Promise<void> {
    try {
      await task(signal);
    } catch (error) {
      if (!signal.aborted) onError(error);
    }
    if (signal.aborted) return;
    const now = performance.now();
    dueAt = Math.max(dueAt + intervalMs, now);
    timer = setTimeout(runTask, dueAt - now);
  }

  void runTask();
  return () => {
    controller.abort();
    clearTimeout(timer);
  };
}
