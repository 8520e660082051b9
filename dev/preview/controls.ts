import { disableNetwork, type Firestore } from 'firebase/firestore';
import { setSwitches, type Switches } from './switches';

/** What browser tests can do to a running app, through `window.preview`. */
export interface PreviewControls {
  setSwitches(changes: Partial<Switches>): void;
  /** Navigates to a deep-link path without reloading. */
  openPath(path: string): void;
  /** Makes Firestore unreachable while the device still reports a connection. */
  disconnectFirestore(): Promise<void>;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

export function createPreviewControls(firestore: Firestore): PreviewControls {
  return {
    setSwitches,
    openPath(path) {
      history.pushState(null, '', path);
      window.dispatchEvent(new PopStateEvent('popstate'));
    },
    disconnectFirestore: () => disableNetwork(firestore),
  };
}
