import { clubSchema, MAX_CLUB_COUNT, type ViewedClub } from '@garaa/domain/network/club';
import {
  collection,
  deleteDoc,
  doc,
  limit,
  query,
  setDoc,
  type CollectionReference,
} from 'firebase/firestore';
import { fetchDocuments, fetchSnapshots } from '../core/documents';
import { requireUserId, type FirebaseHandles } from '../core/firebase';

export function getClubsReference({ firestore }: FirebaseHandles): CollectionReference {
  return collection(firestore, 'clubs');
}

export function getMembershipsReference(firebase: FirebaseHandles): CollectionReference {
  return collection(firebase.firestore, 'users', requireUserId(firebase), 'clubMemberships');
}

export async function fetchJoinedClubIds(firebase: FirebaseHandles): Promise<string[]> {
  const snapshots = await fetchSnapshots(
    query(getMembershipsReference(firebase), limit(MAX_CLUB_COUNT)),
  );
  return snapshots.map(({ id }) => id);
}

/** Every club, in name order. */
export async function fetchClubs(firebase: FirebaseHandles): Promise<ViewedClub[]> {
  const [clubs, joinedClubIds] = await Promise.all([
    fetchDocuments(query(getClubsReference(firebase), limit(MAX_CLUB_COUNT)), clubSchema),
    fetchJoinedClubIds(firebase),
  ]);
  clubs.sort((left, right) => left.name.localeCompare(right.name, 'mn'));
  return clubs.map((club) => {
    const isJoined = joinedClubIds.includes(club.id);
    // The trigger counts a member shortly after they join.
    return { ...club, isJoined, memberCount: Math.max(club.memberCount, Number(isJoined)) };
  });
}

export function setClubJoined(
  firebase: FirebaseHandles,
  clubId: string,
  isJoined: boolean,
): Promise<void> {
  const reference = doc(getMembershipsReference(firebase), clubId);
  return isJoined ? setDoc(reference, { clubId }) : deleteDoc(reference);
}
