import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './types';

export function createNetInfoConnectivity(): Connectivity {
  // The library's own probe calls Google. The app's requests show whether our server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // Null means "not known yet", which is no reason to show the offline banner.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
