import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../common/fields';
import { localPhotoSchema, mediaKeySchema, type LocalPhoto } from '../media/media';
import { userSummarySchema } from '../users/user';

export const MAX_POST_LENGTH = 2000;
const MIN_PHOTO_ASPECT_RATIO = 0.8;
const MAX_PHOTO_ASPECT_RATIO = 2;

/** `posts/{id}`. The author writes it once, and triggers keep the counts. */
export const postSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  author: userSummarySchema,
  clubId: idSchema.nullable(),
  clubName: z.string().nullable(),
  text: z.string(),
  photoKey: mediaKeySchema.nullable(),
  /** Width over height, stored so that a card has its final height before the photo loads. */
  photoAspectRatio: z.number().nullable(),
  likeCount: z.number(),
  commentCount: z.number(),
  createdAt: timestampSchema,
});
export type Post = z.infer<typeof postSchema>;

/** A post with the signed-in user's like. */
export interface ViewedPost extends Post {
  isLiked: boolean;
}

/** The composer's stored state. `id` becomes the post's id, so a retry makes one post. */
export const postDraftSchema = z.object({
  id: idSchema,
  text: z.string(),
  clubId: idSchema.nullable(),
  photo: localPhotoSchema.nullable(),
});
export type PostDraft = z.infer<typeof postDraftSchema>;

export const postFormSchema = postDraftSchema.extend({
  text: createTextSchema(1, MAX_POST_LENGTH),
});

export function isDraftEmpty({ text, photo }: PostDraft): boolean {
  return text === '' && photo === null;
}

/** A card crops a taller or wider photo; the photo viewer shows all of it. */
export function getPhotoAspectRatio({ width, height }: LocalPhoto): number {
  return Math.min(Math.max(width / height, MIN_PHOTO_ASPECT_RATIO), MAX_PHOTO_ASPECT_RATIO);
}

export function applyLike(post: ViewedPost, isLiked: boolean): ViewedPost {
  if (post.isLiked === isLiked) return post;
  return { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) };
}

export function getPostPath(postId: string): string {
  return `posts/${postId}`;
}
