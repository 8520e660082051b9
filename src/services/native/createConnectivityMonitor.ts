import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { ConnectivityMonitor } from '../types';

/** `reachabilityUrl` must answer a HEAD request with 204. */
export function createConnectivityMonitor(reachabilityUrl: string): ConnectivityMonitor {
  NetInfo.configure({ reachabilityUrl });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      const unsubscribeFromNetInfo = NetInfo.addEventListener((state) => {
        const isOnline = state.isConnected !== false && state.isInternetReachable !== false;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
      // iOS delivers no network events to a suspended app.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void NetInfo.refresh();
      });

      return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
      };
    },
  };
}
