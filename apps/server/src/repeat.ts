import { setTimeout as wait } from 'node:timers/promises';

const PAUSE_AFTER_FAILURE_MS = 1000;

type Options = { pauseMs: number; signal: AbortSignal; onError(error: unknown): void };

/** Until the signal aborts. A turn never starts before the last one has ended. */
export async function repeat(
  work: () => Promise<unknown>,
  { pauseMs, signal, onError }: Options,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await work();
    } catch (error) {
      onError(error);
      await wait(PAUSE_AFTER_FAILURE_MS, null, { ref: false });
    }
    await wait(pauseMs, null, { ref: false });
  }
}
