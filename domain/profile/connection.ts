import { z } from 'zod';
import type { CallableContract } from '../common/callable';
import { DAY_MS } from '../common/dates';
import { idSchema, timestampSchema } from '../common/fields';
import { userSummarySchema, type UserSummary } from '../users/user';

/** How long a declined requester waits before asking the same person again. */
const DECLINE_COOLDOWN_MS = 30 * DAY_MS;

/** `connections/{pairId}`. Cancelling or removing deletes it; declining keeps it. */
export const connectionSchema = z.object({
  id: z.string(),
  requesterId: idSchema,
  addresseeId: idSchema,
  requester: userSummarySchema,
  addressee: userSummarySchema,
  status: z.enum(['pending', 'accepted', 'declined']),
  updatedAt: timestampSchema,
});
export type Connection = z.infer<typeof connectionSchema>;

export interface Person extends UserSummary {
  id: string;
}

export function getOtherPerson(connection: Connection, userId: string): Person {
  return connection.requesterId === userId
    ? { id: connection.addresseeId, ...connection.addressee }
    : { id: connection.requesterId, ...connection.requester };
}

export type ConnectionState = 'none' | 'outgoing' | 'incoming' | 'connected' | 'cooldown';

/** What the pair's document means for `userId`, one of its two members. */
export function getConnectionState(
  connection: Connection | null,
  userId: string,
  nowMs: number,
): ConnectionState {
  if (!connection) return 'none';
  const isRequester = connection.requesterId === userId;
  switch (connection.status) {
    case 'accepted':
      return 'connected';
    case 'pending':
      return isRequester ? 'outgoing' : 'incoming';
    case 'declined':
      return isRequester && nowMs < connection.updatedAt + DECLINE_COOLDOWN_MS
        ? 'cooldown'
        : 'none';
  }
}

const otherUserSchema = z.object({ userId: idSchema });

export const requestConnectionContract = {
  name: 'requestConnection',
  input: otherUserSchema,
  output: z.null(),
} satisfies CallableContract;

export const answerConnectionContract = {
  name: 'answerConnection',
  input: otherUserSchema.extend({ status: z.enum(['accepted', 'declined']) }),
  output: z.null(),
} satisfies CallableContract;

/** Cancels the caller's request, or removes an accepted connection. */
export const removeConnectionContract = {
  name: 'removeConnection',
  input: otherUserSchema,
  output: z.null(),
} satisfies CallableContract;
