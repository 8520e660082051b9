import { onDocumentWritten } from 'firebase-functions/firestore';
import { TRIGGER_OPTIONS } from '../core/admin';
import { storeCount } from '../core/counters';
import { buildMembershipsQuery, clubs } from './references';

export const onClubMembershipWritten = onDocumentWritten(
  { ...TRIGGER_OPTIONS, document: 'users/{userId}/clubMemberships/{clubId}' },
  ({ params: { clubId } }) =>
    storeCount(clubs.doc(clubId), 'memberCount', buildMembershipsQuery(clubId)),
);
