import { countUnreadChats } from '@garaa/domain/chats/chatList';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useBlockedUserIds } from '../profile/blocks';
import { useChatBadgeQuery, useConversationsQuery } from './conversations';

/** The number of conversations that have unread messages, however old. */
export function useUnreadChatCount(): number {
  const userId = useCurrentUser().id;
  const blockedUserIds = useBlockedUserIds();
  const conversations = useConversationsQuery().data?.conversations ?? [];
  const unreadPeerIds = useChatBadgeQuery().data?.unreadPeerIds ?? [];
  return countUnreadChats({ userId, conversations, blockedUserIds, unreadPeerIds });
}
