import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import type { BackgroundSync } from './types';

const SHORTEST_INTERVAL_MIN = 15;

export const backgroundFetchSync: BackgroundSync = {
  async start(task) {
    // With background work turned off, iOS fails to configure. Android waits until it is turned on.
    const isAllowed = (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE;
    if (Platform.OS === 'ios' && !isAllowed) return;

    await BackgroundFetch.configure(
      {
        minimumFetchInterval: SHORTEST_INTERVAL_MIN,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      (taskId) => void task().finally(() => BackgroundFetch.finish(taskId)),
      (taskId) => BackgroundFetch.finish(taskId),
    );
  },

  async stop() {
    await BackgroundFetch.stop();
  },
};

/** Android goes on waking a closed app, without its screens. This is what it then runs. */
export function registerClosedAppTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    try {
      if (!timeout) await task();
    } finally {
      BackgroundFetch.finish(taskId);
    }
  });
}
