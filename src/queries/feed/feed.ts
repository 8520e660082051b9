import type { FeedItem } from '@garaa/domain/feed/feedItem';
import { fetchFeedPage, type FeedCursor } from '../../api/feed/feed';
import { fetchClubPostsPage } from '../../api/feed/posts';
import { useServices } from '../../context/ServicesContext';
import { usePagedQuery } from '../core/usePagedQuery';
import { FEED_KEY } from './postCache';
import { useUnblockedItems, type FilteredList } from './useUnblockedItems';

function getAuthorId(item: FeedItem): string | null {
  return item.kind === 'post' ? item.post.authorId : null;
}

export function useFeed(): FilteredList<FeedItem> {
  const { firebase } = useServices();
  const query = usePagedQuery<FeedItem, FeedCursor>({
    queryKey: [...FEED_KEY, 'home'],
    fetchPage: (cursor) => fetchFeedPage(firebase, cursor),
  });
  return useUnblockedItems(query, getAuthorId);
}

export function useClubPosts(clubId: string): FilteredList<FeedItem> {
  const { firebase } = useServices();
  const query = usePagedQuery<FeedItem>({
    queryKey: [...FEED_KEY, 'club', clubId],
    fetchPage: (cursor) => fetchClubPostsPage(firebase, clubId, cursor),
  });
  return useUnblockedItems(query, getAuthorId);
}
