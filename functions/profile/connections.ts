import { connectionSchema, type Connection } from '@garaa/domain/profile/connection';
import { getPairId, type User } from '@garaa/domain/users/user';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { findDocument } from '../core/documents';
import { pushService } from '../notifications/pushService';

export function getConnectionReference(
  firstUserId: string,
  secondUserId: string,
): DocumentReference {
  return firestore.doc(`connections/${getPairId(firstUserId, secondUserId)}`);
}

export function findConnection(
  firstUserId: string,
  secondUserId: string,
  transaction?: Transaction,
): Promise<Connection | null> {
  const reference = getConnectionReference(firstUserId, secondUserId);
  return findDocument(reference, connectionSchema, transaction);
}

/** The id names only the actor, so cancelling and repeating a request notifies nobody again. */
export function notifyOfConnection(
  kind: 'connection_requested' | 'connection_accepted',
  actor: User,
  recipientId: string,
): Promise<void> {
  return pushService.send({
    id: `${kind}_${actor.id}`,
    recipientId,
    kind,
    actorId: actor.id,
    actorName: actor.displayName,
    subject: '',
    link: kind === 'connection_requested' ? 'connections?tab=requests' : `people/${actor.id}`,
  });
}
