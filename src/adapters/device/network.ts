import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../../types/device';

/** Call once: `NetInfo.configure` drops every existing subscription. */
export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown, which must not read as offline.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
