import type { ConnectivityMonitor } from '../../../src/services/types';
import { getSwitches, subscribeToSwitches } from '../switches';

/** The app itself disables Firestore's network when this monitor reports no connection. */
export const connectivityMonitor: ConnectivityMonitor = {
  subscribe(listener) {
    let isOnline = getSwitches().online;
    listener(isOnline);
    return subscribeToSwitches(() => {
      if (getSwitches().online === isOnline) return;
      isOnline = !isOnline;
      listener(isOnline);
    });
  },
};

/**
 * A computer with no network still reaches the emulators, but its browser reports itself offline,
 * and Firebase Auth then shortens its timeouts to 5 s.
 */
export function bindBrowserStateToSwitch(): void {
  Object.defineProperty(navigator, 'onLine', { get: () => getSwitches().online });
}
