import { buildMessage, buildOutboxEntry } from '../../test/helpers/chatBuilders';
import { toTimeMs } from '../common/dates';
import { buildThread } from './thread';

function listStatuses(sources) {
  return buildThread({ userId: 'me', messages: [], entries: [], peerReadUntil: 0, ...sources }).map(
    ({ id, status }) => `${id}:${status}`,
  );
}

it("marks own messages as read up to the peer's receipt", () => {
  const messages = [
    buildMessage({ id: 'c', sentAt: 3 }),
    buildMessage({ id: 'b', sentAt: 2, senderId: 'me' }),
    buildMessage({ id: 'a', sentAt: 1, senderId: 'me' }),
  ];
  expect(listStatuses({ messages, peerReadUntil: 1 })).toEqual(['c:null', 'b:sent', 'a:read']);
});

it('shows once a message that is both stored and still in the outbox', () => {
  const messages = [buildMessage({ id: 'a', senderId: 'me' })];
  expect(listStatuses({ messages, entries: [buildOutboxEntry({ id: 'a' })] })).toEqual(['a:sent']);
});

it('keeps an acknowledged message visible until the listener delivers it', () => {
  expect(listStatuses({ entries: [buildOutboxEntry({ id: 'a', status: 'sent' })] })).toEqual([
    'a:sent',
  ]);
});

it('leaves an acknowledged message that precedes the loaded page to paging', () => {
  const entries = ['a', 'b'].map((id) => buildOutboxEntry({ id, status: 'sent' }));
  const messages = [buildMessage({ id: 'b', senderId: 'me' })];
  expect(listStatuses({ messages, entries })).toEqual(['b:sent']);
});

it('shows an unsent message last although the clock is behind the server', () => {
  const entries = [buildOutboxEntry({ id: 'b', createdAt: 1 })];
  const messages = [buildMessage({ id: 'a', sentAt: 5000 })];
  expect(listStatuses({ messages, entries })).toEqual(['b:sending', 'a:null']);
});

it('starts a day at midnight in Ulaanbaatar', () => {
  const messages = [
    toTimeMs('2027-01-10', '08:30'),
    toTimeMs('2027-01-10', '00:10'),
    toTimeMs('2027-01-09', '23:50'),
  ].map((sentAt) => buildMessage({ sentAt }));
  const items = buildThread({ userId: 'me', messages, entries: [], peerReadUntil: 0 });
  expect(items.map(({ isFirstOfDay }) => isFirstOfDay)).toEqual([false, true, true]);
});
