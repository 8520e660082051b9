import { buildConversation, buildOutboxEntry, buildPeer } from '../../test/helpers/chatBuilders';
import { buildChatList, countUnreadChats, filterChatList } from './chatList';

const company = { name: 'Өглөө Кофе', logoKey: null, isVerified: true };
const conversations = [
  buildConversation({ ...buildPeer('saraa'), displayName: 'Д.Сараа', company }, { vacancyId: 'v' }),
  buildConversation({ ...buildPeer('nomin'), displayName: 'О.Номин' }, { unreadCounts: { me: 2 } }),
  buildConversation(buildPeer('khulan'), { vacancyId: 'v' }),
];

function buildList(sources = {}) {
  const defaults = { userId: 'me', conversations, entries: [], blockedUserIds: new Set<string>() };
  return buildChatList({ ...defaults, ...sources });
}

it('lists a first message that is still in the outbox', () => {
  const entries = [buildOutboxEntry({ peer: buildPeer('anar'), text: 'Сайн\nуу?' })];
  expect(buildList({ entries })[0]).toMatchObject({
    peer: { id: 'anar' },
    previewText: 'Сайн уу?',
    status: 'sending',
  });
});

it('shows a failure although a later message was sent', () => {
  const peer = buildPeer('nomin');
  const entries = [
    buildOutboxEntry({ peer, status: 'failed' }),
    buildOutboxEntry({ peer, status: 'sent', createdAt: 3000 }),
  ];
  expect(buildList({ entries })[0]?.status).toBe('failed');
});

it('counts no unread message of a blocked user', () => {
  expect(filterChatList(buildList({ blockedUserIds: new Set(['nomin']) }), 'unread')).toEqual([]);
});

it.each([
  ['unread', '', 'nomin'],
  ['employers', '', 'saraa'],
  ['candidates', '', 'khulan'],
  ['all', ' НОМ ', 'nomin'],
  ['all', 'saraa', 'saraa'],
  ['all', 'кофе', 'saraa'],
] as const)('filter=%s with searchText="%s" finds %s', (filter, searchText, expectedId) => {
  const items = filterChatList(buildList(), filter, searchText);
  expect(items.map(({ peer }) => peer.id)).toEqual([expectedId]);
});

describe('countUnreadChats', () => {
  it.each([
    ['counts a loaded conversation once', ['nomin'], [], 1],
    ['counts a conversation that is not loaded', ['nomin', 'anar'], [], 2],
    ['counts a loaded conversation that the badge lacks', [], [], 1],
    ['skips a loaded conversation that has been read', ['nomin', 'saraa'], [], 1],
    ['skips blocked peers', ['nomin', 'anar'], ['nomin', 'anar'], 0],
  ])('%s', (_, unreadPeerIds, blockedIds, expectedCount) => {
    const blockedUserIds = new Set(blockedIds);
    const sources = { userId: 'me', conversations, unreadPeerIds, blockedUserIds };
    expect(countUnreadChats(sources)).toBe(expectedCount);
  });
});
