import { clearUnreadCount } from './conversation';

const CONVERSATION = { lastMessageAt: 2000, unreadCounts: { anu: 3, bat: 1 } };

it("clears the reader's count when the last message is read", () => {
  expect(clearUnreadCount(CONVERSATION, 'anu', 2000).unreadCounts).toEqual({ anu: 0, bat: 1 });
});

it('keeps the count while a newer message has not been loaded', () => {
  expect(clearUnreadCount(CONVERSATION, 'anu', 1999).unreadCounts).toEqual({ anu: 3, bat: 1 });
});
