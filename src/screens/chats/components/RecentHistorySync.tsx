import type { ChatListItem } from '@garaa/domain/chats/chatList';
import type { ReactElement } from 'react';
import { useLatestMessagesQuery } from '../../../queries/chats/useMessageHistory';

// Each costs one page of reads when the tab first opens, and then one read per message.
const SYNCED_CONVERSATION_COUNT = 5;

function HistoryListener({ peerId }: { peerId: string }): null {
  useLatestMessagesQuery(peerId);
  return null;
}

/** Renders nothing. Keeps the newest conversations readable offline even if they are not opened. */
export function RecentHistorySync({ items }: { items: readonly ChatListItem[] }): ReactElement[] {
  return items
    .slice(0, SYNCED_CONVERSATION_COUNT)
    .map(({ peer }) => <HistoryListener key={peer.id} peerId={peer.id} />);
}
