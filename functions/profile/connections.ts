import { connectionSchema, type Connection } from '@garaa/domain/profile/connection';
import { getPairId, type User } from '@garaa/domain/users/user';
import type { CollectionReference, DocumentReference, Transaction } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { findDocument } from '../core/documents';
import { pushService } from '../notifications/pushService';
import { getUserReference } from '../users/users';

type NotificationKind = 'connection_requested' | 'connection_accepted';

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

/** Names only the actor, so cancelling and repeating a request notifies nobody again. */
function getNotificationId(kind: NotificationKind, actorId: string): string {
  return `${kind}_${actorId}`;
}

/** Frees the ids of an answered request's notifications, so that a later request notifies again. */
export function deleteConnectionNotifications(
  { requesterId, addresseeId }: Connection,
  transaction: Transaction,
): void {
  const getInbox = (userId: string): CollectionReference =>
    getUserReference(userId).collection('notifications');
  transaction
    .delete(getInbox(addresseeId).doc(getNotificationId('connection_requested', requesterId)))
    .delete(getInbox(requesterId).doc(getNotificationId('connection_accepted', addresseeId)));
}

export function deleteConnection(connection: Connection, transaction: Transaction): void {
  transaction.delete(getConnectionReference(connection.requesterId, connection.addresseeId));
  if (connection.status === 'accepted') deleteConnectionNotifications(connection, transaction);
}

export function notifyOfConnection(
  kind: NotificationKind,
  actor: User,
  recipientId: string,
): Promise<void> {
  return pushService.send({
    id: getNotificationId(kind, actor.id),
    recipientId,
    kind,
    actorId: actor.id,
    actorName: actor.displayName,
    subject: '',
    link: kind === 'connection_requested' ? 'connections?tab=requests' : `people/${actor.id}`,
  });
}
