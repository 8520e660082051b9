import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/fields';
import { mediaKeySchema } from '../media/media';

export const MAX_MESSAGE_LENGTH = 4000;
export const MESSAGE_PAGE_SIZE = 30;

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
