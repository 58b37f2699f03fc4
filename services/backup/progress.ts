import { throwIfAborted } from '../errors';

// A timer can wait for the next frame, so yielding at every step would be slow.
const YIELD_INTERVAL_MS = 100;

export interface TaskOptions<Progress> {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

/** Throws CancelledError once the task's signal is aborted. */
export type ReportProgress<Progress> = (progress: Progress) => Promise<void>;

/**
 * Most file calls are synchronous on a phone, so awaiting them never lets a
 * render or a press run. The returned function also yields to the event loop.
 */
export function createProgressReporter<Progress>({
  signal,
  onProgress,
}: TaskOptions<Progress>): ReportProgress<Progress> {
  let lastYieldTime = performance.now();
  return async progress => {
    if (performance.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      await new Promise(resolve => setTimeout(resolve, 0));
      lastYieldTime = performance.now();
    }
    throwIfAborted(signal);
    onProgress?.(progress);
  };
}
