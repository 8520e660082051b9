import type { Comment } from '@garaa/domain/feed/comment';
import type { ViewedPost } from '@garaa/domain/feed/post';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { PostCard } from '../../../components/feed/PostCard';
import { PaginatedList } from '../../../components/PaginatedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { showErrorToast } from '../../../components/toast';
import { useComments } from '../../../queries/feed/comments';
import { CommentBar } from './CommentBar';
import { CommentRow } from './CommentRow';

interface PostThreadProps {
  post: ViewedPost;
  refetchPost: () => unknown;
}

/** A post above its comments, and the field that adds one. */
export function PostThread({ post, refetchPost }: PostThreadProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, items } = useComments(post.id);
  const listRef = useRef<FlashListRef<Comment>>(null);
  const inputRef = useRef<TextInput>(null);
  const [hasSent, setHasSent] = useState(false);
  const newestId = items[0]?.id;
  useEffect(() => {
    if (hasSent) listRef.current?.scrollToEnd({ animated: true });
  }, [hasSent, newestId]);

  // Pages load from the newest comment backwards, and the list reads oldest first.
  const { data, error, fetchStatus } = query;
  const refetch = (): Promise<unknown> => Promise.all([refetchPost(), query.refetch()]);
  const loadEarlier = {
    label: t('feed.comment.loadEarlier'),
    onPress: () => query.fetchNextPage({ throwOnError: true }).catch(showErrorToast),
  };
  const detail = {
    onCommentsPress: () => inputRef.current?.focus(),
    onDeleted: () => navigation.isFocused() && navigation.goBack(),
  };

  return (
    <>
      <PaginatedList
        ref={listRef}
        isGrouped
        query={{ data, error, fetchStatus, refetch }}
        items={[...items].reverse()}
        keyExtractor={({ id }) => id}
        hasDeferredRows
        renderItem={(comment) => <CommentRow postId={post.id} comment={comment} />}
        header={
          <>
            <PostCard post={post} detail={detail} />
            <SectionHeader
              title={t('feed.comment.title')}
              action={query.hasNextPage ? loadEarlier : undefined}
            />
          </>
        }
        empty={
          <EmptyState
            isCompact
            icon="comment-text-outline"
            title={t('feed.comment.emptyTitle')}
            message={t('feed.comment.emptyMessage')}
          />
        }
      />
      <CommentBar postId={post.id} inputRef={inputRef} onSent={() => setHasSent(true)} />
    </>
  );
}
