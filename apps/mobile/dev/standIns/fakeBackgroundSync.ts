import type { BackgroundSync } from '@/services/types';

/** Runs the task only when `wake` is called, as the system would now and then. */
export function createFakeBackgroundSync(): BackgroundSync & { wake(): Promise<void> } {
  let task: (() => Promise<void>) | undefined;

  return {
    async start(newTask) {
      task = newTask;
    },
    async stop() {
      task = undefined;
    },
    wake: async () => task?.(),
  };
}
