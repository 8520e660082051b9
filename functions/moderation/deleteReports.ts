import { reportSchema } from '@garaa/domain/moderation/report';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { forEachPage, parseDocument } from '../core/documents';
import { deleteMedia } from '../media/mediaStorage';

async function deleteReport(snapshot: QueryDocumentSnapshot): Promise<void> {
  const { photoKey } = parseDocument(snapshot, reportSchema).content;
  if (photoKey) await deleteMedia(photoKey);
  await snapshot.ref.delete();
}

/** Deletes each report that `query` matches, with its copy of the photo. */
export function deleteReports(query: Query): Promise<void> {
  return forEachPage(query, (snapshots) => Promise.all(snapshots.map(deleteReport)));
}
