import { getBackoffMs } from '../common/async';
import { SECOND_MS } from '../common/dates';
import { AppError } from '../common/errors';
import type { NewMessage, OutboxEntry, OutboxStorage, OutboxTransport } from './outboxEntry';

export const MAX_OUTBOX_SIZE = 200;
/** A sent entry stays listed this long, because listeners learn of it after the acknowledgement. */
const SENT_RETENTION_MS = 10 * SECOND_MS;

type Timer = ReturnType<typeof setTimeout>;

export interface OutboxOptions {
  storage: OutboxStorage;
  transport: OutboxTransport;
  /** Receives the storage failures that no caller waits for. */
  reportError: (error: unknown) => void;
}

/**
 * Stores each message before sending it, and sends one at a time per recipient, so that the
 * server's order is the order of writing. Recipients do not wait for each other.
 */
export class Outbox {
  private entries: readonly OutboxEntry[] = [];
  private isRunning = false;
  private isOnline = false;
  private nextSequence = 0;
  /** The restore and then each enqueue, in turn: a photo takes longer to store than a text. */
  private lastStorageTask: Promise<unknown>;
  private readonly listeners = new Set<() => void>();
  private readonly sendingPeerIds = new Set<string>();
  private readonly failureCountsByPeerId = new Map<string, number>();
  private readonly backoffTimersByPeerId = new Map<string, Timer>();
  private readonly expiryTimers = new Set<Timer>();

  constructor(private readonly options: OutboxOptions) {
    this.lastStorageTask = this.restore().catch(options.reportError);
  }

  /** Oldest first. The array is replaced on each change. */
  readonly getEntries = (): readonly OutboxEntry[] => this.entries;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  start(): void {
    this.isRunning = true;
    this.drain();
  }

  /** The result of a send in flight is ignored, so that it stores nothing after a sign-out. */
  stop(): void {
    this.isRunning = false;
    this.clearBackoffs();
    this.expiryTimers.forEach((timer) => clearTimeout(timer));
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.clearBackoffs();
    this.drain();
  }

  /** Resolves once the message is stored. If it rejects, the message will not be sent. */
  enqueue(message: NewMessage): Promise<void> {
    const task = this.lastStorageTask.then(() => this.storeMessage(message));
    this.lastStorageTask = task.catch(() => undefined);
    return task;
  }

  async retry(id: string): Promise<void> {
    const entry = this.findFailedEntry(id);
    if (!entry) return;
    await this.options.storage.save({ ...entry, status: 'sending', errorCode: null });
    if (this.findFailedEntry(id)) this.updateEntry(id, { status: 'sending', errorCode: null });
    this.drain();
  }

  /** Only a failed message can be discarded: any other may already have reached the server. */
  async discard(id: string): Promise<void> {
    const entry = this.findFailedEntry(id);
    if (!entry) return;
    await this.options.storage.remove(entry);
    this.removeEntry(id);
  }

  private async restore(): Promise<void> {
    const entries = await this.options.storage.list();
    entries.sort((left, right) => left.sequence - right.sequence);
    this.nextSequence = (entries.at(-1)?.sequence ?? -1) + 1;
    this.setEntries(entries);
    this.drain();
  }

  private async storeMessage(message: NewMessage): Promise<void> {
    if (this.entries.filter(({ status }) => status !== 'sent').length >= MAX_OUTBOX_SIZE) {
      throw new AppError('outbox_full', `The outbox holds maxSize=${MAX_OUTBOX_SIZE} messages`);
    }
    const { storage } = this.options;
    const entry: OutboxEntry = {
      ...message,
      photo: message.photo && (await storage.retainPhoto(message.photo)),
      sequence: this.nextSequence++,
      createdAt: Date.now(),
      status: 'sending',
      errorCode: null,
      uploadProgress: 0,
    };
    try {
      await storage.save(entry);
    } catch (error) {
      await storage.remove(entry).catch(this.options.reportError);
      throw error;
    }
    this.setEntries([...this.entries, entry]);
    this.drain();
  }

  /** Starts sending the oldest waiting entry of each recipient that is idle. */
  private drain(): void {
    if (!this.isRunning || !this.isOnline) return;
    for (const entry of this.entries) {
      const peerId = entry.peer.id;
      const isBusy = this.sendingPeerIds.has(peerId) || this.backoffTimersByPeerId.has(peerId);
      if (entry.status !== 'sending' || isBusy) continue;
      this.sendingPeerIds.add(peerId);
      void this.sendEntry(entry)
        .catch(this.options.reportError)
        .finally(() => {
          this.sendingPeerIds.delete(peerId);
          this.drain();
        });
    }
  }

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    const { storage, transport } = this.options;
    const result = await transport.send(entry, (uploadProgress) =>
      this.updateEntry(entry.id, { uploadProgress }),
    );
    if (!this.isRunning) return;
    if (result.status === 'interrupted') {
      this.updateEntry(entry.id, { errorCode: 'unavailable', uploadProgress: 0 });
      return this.scheduleBackoff(entry.peer.id);
    }

    this.failureCountsByPeerId.delete(entry.peer.id);
    this.updateEntry(entry.id, { errorCode: null, ...result });
    if (result.status === 'failed') return storage.save({ ...entry, ...result });
    this.scheduleExpiry(entry.id);
    await storage.remove(entry);
  }

  private scheduleBackoff(peerId: string): void {
    const failureCount = (this.failureCountsByPeerId.get(peerId) ?? 0) + 1;
    this.failureCountsByPeerId.set(peerId, failureCount);
    const timer = setTimeout(() => {
      this.backoffTimersByPeerId.delete(peerId);
      this.drain();
    }, getBackoffMs(failureCount));
    this.backoffTimersByPeerId.set(peerId, timer);
  }

  private clearBackoffs(): void {
    this.backoffTimersByPeerId.forEach((timer) => clearTimeout(timer));
    this.backoffTimersByPeerId.clear();
    this.failureCountsByPeerId.clear();
  }

  private scheduleExpiry(id: string): void {
    const timer = setTimeout(() => {
      this.expiryTimers.delete(timer);
      if (this.isOnline) this.removeEntry(id);
      else this.scheduleExpiry(id);
    }, SENT_RETENTION_MS);
    this.expiryTimers.add(timer);
  }

  private findFailedEntry(id: string): OutboxEntry | undefined {
    return this.entries.find((entry) => entry.id === id && entry.status === 'failed');
  }

  private updateEntry(id: string, changes: Partial<OutboxEntry>): void {
    this.setEntries(
      this.entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)),
    );
  }

  private removeEntry(id: string): void {
    this.setEntries(this.entries.filter((entry) => entry.id !== id));
  }

  private setEntries(entries: readonly OutboxEntry[]): void {
    this.entries = entries;
    this.listeners.forEach((listener) => listener());
  }
}
