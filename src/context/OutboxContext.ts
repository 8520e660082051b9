import type { Outbox } from '@garaa/domain/chats/Outbox';
import type { OutboxEntry } from '@garaa/domain/chats/outboxEntry';
import { createContext, use, useSyncExternalStore } from 'react';

export const OutboxContext = createContext<Outbox | null>(null);

export function useOutbox(): Outbox {
  const outbox = use(OutboxContext);
  if (!outbox) throw new Error('useOutbox requires a ChatProvider');
  return outbox;
}

export function useOutboxEntries(): readonly OutboxEntry[] {
  const { subscribe, getEntries } = useOutbox();
  return useSyncExternalStore(subscribe, getEntries);
}
