import { buildMediaKey } from '@garaa/domain/media/media';
import { FieldPath } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { forEachPage } from '../core/documents';
import { deleteUnusedPhoto } from '../media/unusedPhotos';

/** Deletes the logos that the user uploaded for a save that never succeeded. */
export function deleteAbandonedLogos(userId: string): Promise<void> {
  const keyPrefix = buildMediaKey(userId, 'logo', '');
  const uploads = firestore
    .collection('media')
    .where(FieldPath.documentId(), '>', keyPrefix)
    .where(FieldPath.documentId(), '<', `${keyPrefix}~`);
  return forEachPage(uploads, (page) => Promise.all(page.map(({ id }) => deleteUnusedPhoto(id))));
}
