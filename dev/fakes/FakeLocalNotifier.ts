import type { LocalNotifier, PushMessage, Unsubscribe } from '../../src/services/types';
import { Emitter } from './Emitter';

export class FakeLocalNotifier implements LocalNotifier {
  /** The notifications in the tray, oldest first. */
  shownMessages: PushMessage[] = [];
  isPermissionGranted = true;
  permissionRequestCount = 0;

  private readonly openedLinks = new Emitter<string>();

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    return this.isPermissionGranted;
  }

  async show(message: PushMessage): Promise<void> {
    if (this.isPermissionGranted) this.shownMessages.push(message);
  }

  async dismissAll(): Promise<void> {
    this.shownMessages = [];
  }

  onOpen(handler: (link: string) => void): Unsubscribe {
    return this.openedLinks.subscribe(handler);
  }

  /** Taps a notification whose subject is `link`. */
  open(link: string): void {
    this.openedLinks.emit(link);
  }
}
