import type { Comment } from '@garaa/domain/feed/comment';
import type { ViewedPost } from '@garaa/domain/feed/post';
import { useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useRef } from 'react';
import { createId } from '../../api/core/ids';
import { createComment, deleteComment, fetchCommentsPage } from '../../api/feed/comments';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useServices } from '../../context/ServicesContext';
import { useAppMutation, type AppMutation } from '../core/useAppMutation';
import { usePagedQuery } from '../core/usePagedQuery';
import { getPostKey, updateCachedPost } from './postCache';
import { useUnblockedItems, type FilteredList } from './useUnblockedItems';

export function getCommentsKey(postId: string): QueryKey {
  return ['comments', postId];
}

function getAuthorId({ authorId }: Comment): string {
  return authorId;
}

/** A refetch right after a write could still return the count from before the trigger. */
function adjustCommentCount(queryClient: QueryClient, postId: string, change: number): void {
  const openPost = queryClient.getQueryData<ViewedPost>(getPostKey(postId));
  const commentCount = Math.max(0, (openPost?.commentCount ?? 0) + change);
  updateCachedPost(queryClient, postId, (post) => ({ ...post, commentCount }));
}

/** Newest first. */
export function useComments(postId: string): FilteredList<Comment> {
  const { firebase } = useServices();
  const query = usePagedQuery<Comment>({
    queryKey: getCommentsKey(postId),
    fetchPage: (cursor) => fetchCommentsPage(firebase, postId, cursor),
    staleTime: 0,
  });
  return useUnblockedItems(query, getAuthorId);
}

/** Sending the same text again after a failure reuses the comment's id. */
export function useCreateCommentMutation(postId: string): AppMutation<string, void> {
  const { firebase } = useServices();
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const attemptRef = useRef<{ id: string; text: string } | null>(null);
  return useAppMutation({
    mutationFn(text: string) {
      if (attemptRef.current?.text !== text) attemptRef.current = { id: createId(), text };
      return createComment(firebase, user, { postId, ...attemptRef.current });
    },
    onSuccess() {
      attemptRef.current = null;
      adjustCommentCount(queryClient, postId, 1);
    },
    invalidates: [getCommentsKey(postId)],
  });
}

export function useDeleteCommentMutation(postId: string): AppMutation<string, void> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return useAppMutation({
    mutationFn: (commentId: string) => deleteComment(firebase, postId, commentId),
    onSuccess: () => adjustCommentCount(queryClient, postId, -1),
    invalidates: [getCommentsKey(postId)],
  });
}
