import type { Conversation, Peer } from '@garaa/domain/chats/conversation';
import { buildThread, type ThreadItem } from '@garaa/domain/chats/thread';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { QueryFallback } from '../../../components/QueryFallback';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { useOutboxEntries } from '../../../context/OutboxContext';
import { getDisplayName } from '../../../i18n/displayName';
import { useMessageHistory } from '../../../queries/chats/useMessageHistory';
import { useReadReceipt } from '../../../queries/chats/useReadReceipt';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';
import { ThreadSkeleton } from './ThreadSkeleton';

interface ThreadProps {
  peer: Peer;
  conversation: Conversation | null | undefined;
}

export function Thread({ peer, conversation }: ThreadProps): ReactElement {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const allEntries = useOutboxEntries();
  const { messages, latestQuery, olderQuery } = useMessageHistory(peer.id);
  const [selectedItem, setSelectedItem] = useState<ThreadItem | null>(null);
  useReadReceipt(peer.id, conversation, messages);

  const peerReadUntil = conversation?.readUntil[peer.id] ?? 0;
  const entries = useMemo(
    () => allEntries.filter((entry) => entry.peer.id === peer.id),
    [allEntries, peer.id],
  );
  const items = useMemo(
    () => buildThread({ userId, messages, entries, peerReadUntil }),
    [entries, messages, peerReadUntil, userId],
  );

  if (items.length === 0) {
    const isNewOffline = latestQuery.fetchStatus === 'paused' && !conversation?.lastMessage;
    return (
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        {latestQuery.data !== undefined || isNewOffline ? (
          <EmptyState
            icon="hand-wave-outline"
            title={t('chats.conversation.emptyTitle')}
            message={t('chats.conversation.emptyMessage')}
          />
        ) : (
          <QueryFallback query={latestQuery} skeleton={<ThreadSkeleton />} />
        )}
      </ScrollView>
    );
  }

  return (
    <>
      <MessageList
        items={items}
        peerName={getDisplayName(peer)}
        olderQuery={olderQuery}
        lastSendingId={entries.filter(({ status }) => status === 'sending').at(-1)?.id}
        onOpenMenu={setSelectedItem}
      />
      {selectedItem && (
        <MessageMenu item={selectedItem} peerId={peer.id} onClose={() => setSelectedItem(null)} />
      )}
    </>
  );
}
