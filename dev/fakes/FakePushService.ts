import type { PushMessage, PushService, Unsubscribe } from '../../src/services/types';
import { Emitter } from './Emitter';

export class FakePushService implements PushService {
  isRegistered = false;

  private readonly messages = new Emitter<PushMessage>();

  async register(): Promise<string> {
    this.isRegistered = true;
    return 'fake-push-token';
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  onMessage(handler: (message: PushMessage) => void): Unsubscribe {
    return this.messages.subscribe(handler);
  }

  emit(message: PushMessage): void {
    this.messages.emit(message);
  }
}
