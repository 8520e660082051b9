import { buildConversation, buildMessage, buildPeer } from '../../test/helpers/chatBuilders';
import { appendOlderPage, getPrefetchStartMs, mergeLatestPage } from './history';

/** `'cba'` is the messages c, b and a, newest first; the cursor is the oldest one's id. */
function buildPage(ids: string, nextCursor: string | null = ids.slice(-1)) {
  return { items: [...ids].map((id) => buildMessage({ id })), nextCursor };
}

it('keeps the messages that slide out of the live page', () => {
  expect(mergeLatestPage(buildPage('dcb'), buildPage('fed'))).toEqual(buildPage('fedcb'));
});

it('drops loaded messages that do not adjoin the live page', () => {
  expect(mergeLatestPage(buildPage('cba', null), buildPage('ihg'))).toEqual(buildPage('ihg'));
});

it('drops a message that was removed from the live page', () => {
  expect(mergeLatestPage(buildPage('edcba'), buildPage('ecb'))).toEqual(buildPage('ecba'));
});

it('shows only the live page when it holds the whole conversation', () => {
  expect(mergeLatestPage(buildPage('dcba'), buildPage('dc', null))).toEqual(buildPage('dc', null));
});

it('appends an older page', () => {
  expect(appendOlderPage(buildPage('fed'), 'd', buildPage('cb'))).toEqual(buildPage('fedcb'));
});

it('ignores an older page that was requested before the history was dropped', () => {
  expect(appendOlderPage(buildPage('zyx'), 'd', buildPage('cb'))).toEqual(buildPage('zyx'));
});

describe('getPrefetchStartMs', () => {
  const read = buildConversation(buildPeer('peer'), {
    lastMessageAt: 3000,
    readUntil: { me: 2000 },
  });
  const unread = { ...read, unreadCounts: { me: 1 } };

  it.each([
    ['starts at the newest message of an outdated copy', read, 1000, 1000],
    ['fetches nothing for a current copy', unread, 3000, null],
    ['starts at the last read message without a copy', unread, null, 2000],
    ['fetches nothing for a read conversation without a copy', read, null, null],
  ])('%s', (_, conversation, storedSentAt, expectedStartMs) => {
    const newestStored = storedSentAt ? buildMessage({ sentAt: storedSentAt }) : undefined;
    expect(getPrefetchStartMs(conversation, 'me', newestStored)).toBe(expectedStartMs);
  });
});
