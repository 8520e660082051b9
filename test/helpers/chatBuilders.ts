import type { Conversation, Peer } from '@garaa/domain/chats/conversation';
import type { Message } from '@garaa/domain/chats/message';
import type { OutboxEntry } from '@garaa/domain/chats/outboxEntry';

export function buildPeer(id: string): Peer {
  return { id, displayName: id, avatarKey: null, company: null };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  const id = overrides.id ?? 'message';
  return {
    id,
    senderId: 'peer',
    text: id,
    photoKey: null,
    photoAspectRatio: null,
    sentAt: 1000,
    ...overrides,
  };
}

/** Texts `m1` to `m{count}` a millisecond apart, oldest first, the last of them at `lastSentAt`. */
export function buildMessages(senderId: string, count: number, lastSentAt: number): Message[] {
  return Array.from({ length: count }, (_, index) =>
    buildMessage({
      id: `m${index + 1}`,
      senderId,
      sentAt: lastSentAt - (count - index - 1),
    }),
  );
}

export function buildOutboxEntry(overrides: Partial<OutboxEntry> = {}): OutboxEntry {
  const id = overrides.id ?? 'entry';
  return {
    id,
    sequence: 0,
    createdAt: 2000,
    peer: buildPeer('peer'),
    vacancyId: null,
    text: id,
    photo: null,
    status: 'sending',
    errorCode: null,
    uploadProgress: 0,
    ...overrides,
  };
}

/** A conversation of `me` with `peer`, whose last message is incoming. */
export function buildConversation(peer: Peer, overrides: Partial<Conversation> = {}): Conversation {
  return {
    id: `me_${peer.id}`,
    memberIds: ['me', peer.id],
    members: { [peer.id]: { displayName: peer.displayName, avatarKey: null } },
    companies: { [peer.id]: peer.company },
    vacancyId: null,
    lastMessage: { id: 'last', senderId: peer.id, text: 'last' },
    lastMessageAt: 1000,
    unreadCounts: {},
    readUntil: {},
    ...overrides,
  };
}
