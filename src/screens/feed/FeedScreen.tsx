import type { FeedItem } from '@garaa/domain/feed/feedItem';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FeedList } from '../../components/feed/FeedList';
import { FloatingActionButton } from '../../components/FloatingActionButton';
import { Screen } from '../../components/Screen';
import { useHeaderCollapse } from '../../components/useHeaderCollapse';
import { useCurrentUser } from '../../context/CurrentUserContext';
import type { TabRouteProps } from '../../navigation/types';
import { useFeed } from '../../queries/feed/feed';
import { FeedHeader } from './components/FeedHeader';
import { Shortcuts } from './components/Shortcuts';

export function FeedScreen({ navigation }: TabRouteProps<'Feed'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { query, items } = useFeed();
  const { isCollapsed, onScroll } = useHeaderCollapse();
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  useScrollToTop(listRef);

  // Brings a post into view when its author publishes it from further down the list.
  const [firstItem] = items;
  const ownFirstPostId =
    firstItem?.kind === 'post' && firstItem.post.authorId === user.id ? firstItem.post.id : null;
  useEffect(() => {
    if (ownFirstPostId) listRef.current?.scrollToTop({ animated: true });
  }, [ownFirstPostId]);

  return (
    <Screen header={<FeedHeader isCollapsed={isCollapsed} />}>
      <FeedList
        ref={listRef}
        query={query}
        items={items}
        header={<Shortcuts />}
        hasFloatingButton
        onScroll={onScroll}
        empty={
          <EmptyState
            icon="newspaper-variant-outline"
            title={t('feed.emptyTitle')}
            message={t('feed.emptyMessage')}
            action={{
              label: t('feed.emptyAction'),
              onPress: () => navigation.navigate('Network', { section: 'clubs' }),
            }}
          />
        }
      />
      <FloatingActionButton
        accessibilityLabel={t('feed.composer.open')}
        onPress={() => navigation.navigate('PostComposer')}
      />
    </Screen>
  );
}
