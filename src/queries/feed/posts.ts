import { applyLike, type ViewedPost } from '@garaa/domain/feed/post';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { setPostLiked } from '../../api/feed/likes';
import { createPost, deletePost, fetchPost, type NewPost } from '../../api/feed/posts';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useServices } from '../../context/ServicesContext';
import { useAppMutation, type AppMutation } from '../core/useAppMutation';
import { useToggleMutation } from '../core/useToggleMutation';
import {
  FEED_KEY,
  findListedPost,
  getPostKey,
  removeListedPost,
  updateCachedPost,
} from './postCache';

/** Starts from the post's copy in a list, so that it opens at once and also offline. */
export function usePostQuery(postId: string): UseQueryResult<ViewedPost> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getPostKey(postId),
    queryFn: () => fetchPost(firebase, postId),
    initialData: () => findListedPost(queryClient, postId),
    staleTime: 0,
  });
}

export function useSetPostLiked(): (postId: string, isLiked: boolean) => void {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return useToggleMutation<string>({
    getKey: (postId) => `like:${postId}`,
    updateCache: (postId, isLiked) =>
      updateCachedPost(queryClient, postId, (post) => applyLike(post, isLiked)),
    write: (postId, isLiked) => setPostLiked(firebase, postId, isLiked),
  });
}

export function useCreatePostMutation(): AppMutation<NewPost, void> {
  const { firebase } = useServices();
  const user = useCurrentUser();
  return useAppMutation({
    mutationFn: (post: NewPost) => createPost(firebase, user, post),
    invalidates: [FEED_KEY],
  });
}

export function useDeletePostMutation(): AppMutation<string, void> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return useAppMutation({
    mutationFn: (postId: string) => deletePost(firebase, postId),
    onSuccess: (_, postId) => removeListedPost(queryClient, postId),
  });
}
