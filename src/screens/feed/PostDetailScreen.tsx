import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PostSkeleton } from '../../components/feed/PostSkeleton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/types';
import { usePostQuery } from '../../queries/feed/posts';
import { useBlockedUserIds } from '../../queries/profile/blocks';
import { PostThread } from './components/PostThread';

export function PostDetailScreen({ navigation, route }: RouteProps<'PostDetail'>): ReactElement {
  const { t } = useTranslation();
  const postQuery = usePostQuery(route.params.postId);
  const blockedUserIds = useBlockedUserIds();
  return (
    <Screen title={t('feed.post.title')}>
      <QueryContent query={postQuery} skeleton={<PostSkeleton count={1} />}>
        {(post) =>
          blockedUserIds.has(post.authorId) ? (
            <EmptyState
              icon="eye-off-outline"
              tone="neutral"
              title={t('feed.post.blockedTitle')}
              message={t('feed.post.blockedMessage')}
              action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
            />
          ) : (
            <PostThread key={post.id} post={post} refetchPost={postQuery.refetch} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
