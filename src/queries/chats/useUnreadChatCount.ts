import { buildChatList, filterChatList } from '@garaa/domain/chats/chatList';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useBlockedUserIds } from '../profile/blocks';
import { useConversationsQuery } from './conversations';

/** The number of recent conversations that have unread messages. */
export function useUnreadChatCount(): number {
  const user = useCurrentUser();
  const blockedUserIds = useBlockedUserIds();
  const conversations = useConversationsQuery().data?.conversations ?? [];
  const items = buildChatList({ userId: user.id, conversations, entries: [], blockedUserIds });
  return filterChatList(items, 'unread').length;
}
