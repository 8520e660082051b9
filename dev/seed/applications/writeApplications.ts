import type { Application } from '@garaa/domain/applications/application';
import { Timestamp } from 'firebase-admin/firestore';
import {
  getApplicationReference,
  getCoverNoteReference,
} from '../../../functions/applications/applications';
import { firestore } from '../../../functions/core/admin';

export interface ApplicationRecord extends Application {
  coverNote?: string;
}

export async function writeApplications(applications: ApplicationRecord[]): Promise<void> {
  const batch = firestore.batch();
  for (const { id, coverNote, ...application } of applications) {
    batch.set(getApplicationReference(id), {
      ...application,
      hasCoverNote: coverNote !== undefined,
      createdAt: Timestamp.fromMillis(application.createdAt),
      updatedAt: Timestamp.fromMillis(application.updatedAt),
    });
    if (coverNote !== undefined) batch.set(getCoverNoteReference(id), { text: coverNote });
  }
  await batch.commit();
}
