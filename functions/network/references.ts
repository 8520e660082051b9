import type { CollectionReference, Query } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { getUserReference } from '../users/users';

export const clubs = firestore.collection('clubs');
export const events = firestore.collection('events');

export function buildMembershipsQuery(clubId: string): Query {
  return firestore.collectionGroup('clubMemberships').where('clubId', '==', clubId);
}

export function getRegistrationsReference(userId: string): CollectionReference {
  return getUserReference(userId).collection('eventRegistrations');
}
