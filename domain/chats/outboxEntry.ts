import { z } from 'zod';
import { errorCodeSchema, type ErrorCode } from '../common/errors';
import { localPhotoSchema, type LocalPhoto } from '../media/media';
import { peerSchema } from './conversation';

export const outboxEntrySchema = z.object({
  /** Also the id of the message document, so that sending twice writes one message. */
  id: z.string(),
  /** The sending order. The phone's clock can jump, so `createdAt` is only displayed. */
  sequence: z.number(),
  createdAt: z.number(),
  /** A copy, so that a conversation that the server does not have yet can be listed. */
  peer: peerSchema,
  /** The vacancy to pin before sending. */
  vacancyId: z.string().nullable(),
  text: z.string().nullable(),
  photo: localPhotoSchema.nullable(),
  status: z.enum(['sending', 'sent', 'failed']),
  /** Why the message failed or, while it is `sending`, why the last attempt was interrupted. */
  errorCode: errorCodeSchema.nullable(),
  /** From 0 to 1. */
  uploadProgress: z.number(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export type NewMessage = Pick<OutboxEntry, 'id' | 'peer' | 'vacancyId' | 'text' | 'photo'>;

export type SendResult =
  { status: 'sent' } | { status: 'interrupted' } | { status: 'failed'; errorCode: ErrorCode };

export interface OutboxTransport {
  /** Never rejects. Sending a message that the server already has resolves with `sent`. */
  send(entry: OutboxEntry, onProgress: (fraction: number) => void): Promise<SendResult>;
}

export interface OutboxStorage {
  list(): Promise<OutboxEntry[]>;
  save(entry: OutboxEntry): Promise<void>;
  /** Also releases the entry's photo. */
  remove(entry: OutboxEntry): Promise<void>;
  /** Copies a picked photo to where the system does not purge it. */
  retainPhoto(photo: LocalPhoto): Promise<LocalPhoto>;
}
