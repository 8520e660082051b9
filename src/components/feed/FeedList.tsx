import { getFeedItemKey, type FeedItem } from '@garaa/domain/feed/feedItem';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { VacancyCard } from '../jobs/VacancyCard';
import { PaginatedList } from '../PaginatedList';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';

type FeedListProps = Omit<
  ComponentProps<typeof PaginatedList<FeedItem>>,
  'renderItem' | 'keyExtractor'
>;

// A like replaces one item, and so re-renders one card.
const FeedItemCard = memo(function FeedItemCard({ item }: { item: FeedItem }): ReactElement {
  return item.kind === 'post' ? (
    <PostCard post={item.post} />
  ) : (
    <VacancyCard vacancy={item.vacancy} />
  );
});

export function FeedList(props: FeedListProps): ReactElement {
  return (
    <PaginatedList
      {...props}
      keyExtractor={getFeedItemKey}
      getItemType={({ kind }) => kind}
      renderItem={(item) => <FeedItemCard item={item} />}
      skeleton={<PostSkeleton />}
    />
  );
}
