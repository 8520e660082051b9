import type { ConnectivityMonitor, Unsubscribe } from '../../src/services/types';
import { Emitter } from './Emitter';

/** Changes what the app is told about the network; requests still reach the emulators. */
export class FakeConnectivityMonitor implements ConnectivityMonitor {
  private readonly changes = new Emitter<boolean>();

  constructor(public isOnline = true) {}

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }
}
