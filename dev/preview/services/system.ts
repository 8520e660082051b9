import type { LocalNotifier, LocationProvider, SystemActions } from '../../../src/services/types';
import { getSwitches } from '../switches';

const NOTICE_CLASS_NAME = 'system-notice';
const NOTICE_DURATION_MS = 5000;
const NEAR_SUKHBAATAR_SQUARE = { lat: 47.9193, lng: 106.9186 };

/** A banner above the app, in place of an interface of the operating system. */
function showNotice(title: string, body: string, onPress?: () => void): void {
  const notice = document.createElement('button');
  notice.className = NOTICE_CLASS_NAME;
  notice.textContent = `${title}\n${body}`;
  notice.addEventListener('click', () => {
    notice.remove();
    onPress?.();
  });
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}

export function createLocalNotifier(): LocalNotifier {
  const openHandlers = new Set<(link: string) => void>();
  return {
    requestPermission: async () => true,
    async show({ title, body, link }) {
      showNotice(title, body, () => openHandlers.forEach((handler) => handler(link)));
    },
    async dismissAll() {
      document.querySelectorAll(`.${NOTICE_CLASS_NAME}`).forEach((notice) => notice.remove());
    },
    onOpen(handler) {
      openHandlers.add(handler);
      return () => openHandlers.delete(handler);
    },
  };
}

export const systemActions: SystemActions = {
  shareText: async (text) => showNotice('Share sheet', text),
  openSettings: async () => showNotice('System settings', 'Permissions are switches in the panel.'),
  hideSplashScreen: () => {},
  setColorScheme: () => {},
};

export const locationProvider: LocationProvider = {
  requestPosition: async () =>
    getSwitches().location
      ? { status: 'available', coordinates: NEAR_SUKHBAATAR_SQUARE }
      : { status: 'denied' },
};
