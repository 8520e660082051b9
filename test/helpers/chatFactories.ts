import { messageSchema } from '@garaa/domain/chats/message';
import type { OutboxEntry } from '@garaa/domain/chats/outboxEntry';
import { randomUUID } from 'node:crypto';
import { FakeCrashReporter } from '../../dev/fakes/FakeCrashReporter';
import { FakeMediaStore } from '../../dev/fakes/FakeMediaStore';
import { writeConversation } from '../../dev/seed/chats/writeConversation';
import { getMessageCollection } from '../../functions/chats/conversations';
import { findDocuments } from '../../functions/core/documents';
import { createOutboxTransport } from '../../src/api/chats/createOutboxTransport';
import { buildOutboxEntry, buildPeer } from './chatBuilders';
import { createTestUser, type TestUser } from './createTestUser';

/** Two new students and their empty conversation. */
export async function createTestChat() {
  const user = await createTestUser({ displayName: 'Г.Ану' });
  const peer = await createTestUser({ displayName: 'О.Номин' });
  return { user, peer, conversationId: await writeConversation([user.id, peer.id]) };
}

/** Sends one message through the app's transport, and resolves with its result. */
export function sendTestMessage(
  { id, firebase }: TestUser,
  recipient: { id: string },
  overrides: Partial<OutboxEntry> = {},
  mediaStore = new FakeMediaStore(),
) {
  const services = { firebase, mediaStore, crashReporter: new FakeCrashReporter() };
  const peer = buildPeer(recipient.id);
  const entry = buildOutboxEntry({ id: randomUUID(), text: 'Сайн уу?', peer, ...overrides });
  return createOutboxTransport(id, services).send(entry, () => undefined);
}

/** Oldest first; null stands for a photo. */
export async function readStoredTexts(conversationId: string) {
  const query = getMessageCollection(conversationId).orderBy('sentAt');
  return (await findDocuments(query, messageSchema)).map(({ text }) => text);
}
