import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../../services/core';

export function createNetworkMonitor(): NetworkMonitor {
  // Disables the reachability requests to a third-party host. It must precede every listener.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
