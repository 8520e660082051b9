import type { ThreadItem } from '@garaa/domain/chats/thread';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import { MessagesContainer, type IMessage } from 'react-native-gifted-chat';
import { Column } from '../../../components/Column';
import { IconButton } from '../../../components/IconButton';
import { NextPageStatus } from '../../../components/NextPageStatus';
import type { PaginatedQueryState } from '../../../components/queryState';
import { createStyles } from '../../../theme/createStyles';
import { MessageRow } from './MessageRow';

const SCROLLED_UP_OFFSET = 240;
const renderNothing = (): null => null;

interface ListMessage extends IMessage {
  item: ThreadItem;
}

function toListMessage(item: ThreadItem): ListMessage {
  const { id, senderId, text, sentAt } = item;
  return { _id: id, user: { _id: senderId }, text: text ?? '', createdAt: sentAt, item };
}

interface MessageListProps {
  items: ThreadItem[];
  peerName: string;
  olderQuery: PaginatedQueryState;
  /** Changes when the user sends a message, which scrolls to it. */
  lastSendingId: string | undefined;
  onOpenMenu: (item: ThreadItem) => void;
}

export function MessageList({
  items,
  peerName,
  olderQuery,
  lastSendingId,
  onOpenMenu,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // The library's ref type leaves out the null that it holds before the first layout.
  const listRef = useRef<FlatList<ListMessage>>(null!);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const messages = useMemo(() => items.map(toListMessage), [items]);

  useEffect(() => {
    if (lastSendingId !== undefined) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastSendingId]);

  return (
    <View style={styles.container}>
      {/* `GiftedChat` adds a composer, which the screen owns, and waits two layouts to draw a row. */}
      <MessagesContainer
        messages={messages}
        forwardRef={listRef}
        renderMessage={({ currentMessage }) => (
          <MessageRow {...currentMessage.item} peerName={peerName} onOpenMenu={onOpenMenu} />
        )}
        // The library's days follow the phone's time zone; MessageRow uses Ulaanbaatar's.
        renderDay={renderNothing}
        isDayAnimationEnabled={false}
        renderFooter={renderNothing}
        loadEarlierMessagesProps={{
          isAvailable: !!olderQuery.hasNextPage,
          isLoading: olderQuery.fetchStatus !== 'idle',
          isInfiniteScrollEnabled: !olderQuery.isFetchNextPageError,
          onPress: () => olderQuery.fetchNextPage?.(),
        }}
        renderLoadEarlier={() => (
          <Column paddingY="sm">
            <NextPageStatus query={olderQuery} />
          </Column>
        )}
        listProps={{
          testID: 'message-list',
          contentContainerStyle: styles.content,
          // In viewports. At 1, a page of short messages would load the next one without a scroll.
          onEndReachedThreshold: 0.4,
          // In viewports. The default of 21 keeps about 200 messages mounted.
          windowSize: 5,
          keyboardDismissMode: 'on-drag',
          // An arriving message does not move the text that the user has scrolled up to read.
          maintainVisibleContentPosition: isScrolledUp ? { minIndexForVisible: 0 } : undefined,
          onScroll: ({ contentOffset }) => setIsScrolledUp(contentOffset.y > SCROLLED_UP_OFFSET),
        }}
      />
      {isScrolledUp && (
        <View style={styles.scrollButton}>
          <IconButton
            icon="chevron-down"
            variant="outlined"
            isRound
            accessibilityLabel={t('chats.conversation.scrollToLatest')}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  container: { flex: 1 },
  content: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
  scrollButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
}));
