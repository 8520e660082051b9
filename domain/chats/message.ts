import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/fields';
import { mediaKeySchema, type LocalPhoto } from '../media/media';

export const MAX_MESSAGE_LENGTH = 4000;
export const MESSAGE_PAGE_SIZE = 20;

/** `conversations/{getPairId(…)}/messages/{id}`: either a text or a photo. */
export const messageSchema = z.object({
  id: idSchema,
  senderId: idSchema,
  text: z.string().nullable(),
  photoKey: mediaKeySchema.nullable(),
  /** Width over height, so that the bubble has its size before the photo loads. */
  photoAspectRatio: z.number().nullable(),
  sentAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** `conversations/{id}/receipts/{userId}`: the `sentAt` of the newest message they have seen. */
export const receiptSchema = z.object({ readUntil: timestampSchema });

const MAX_PREVIEW_LENGTH = 100;
const MAX_ASPECT_RATIO = 2;

/** The start of `text` on one line, for the conversation list and the push. */
export function toPreviewText(text: string): string {
  return Array.from(text.replace(/\s+/g, ' ')).slice(0, MAX_PREVIEW_LENGTH).join('');
}

/** A bubble crops a panorama or a long screenshot; the viewer shows all of it. */
export function getPhotoAspectRatio({ width, height }: LocalPhoto): number {
  return Math.min(Math.max(width / height, 1 / MAX_ASPECT_RATIO), MAX_ASPECT_RATIO);
}
