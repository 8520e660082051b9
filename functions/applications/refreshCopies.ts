import {
  getVisibleHeadline,
  toVacancyCopy,
  vacancyCopySchema,
  type Application,
} from '@garaa/domain/applications/application';
import { userSchema } from '@garaa/domain/users/user';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { isDeepStrictEqual } from 'node:util';
import { firestore, TRIGGER_OPTIONS } from '../core/admin';
import { forEachPage } from '../core/documents';
import { findUser } from '../users/users';
import { findVacancy, getApplicationCollection } from './applications';

const headlineSourceSchema = userSchema.pick({ headline: true, visibility: true });

/** The source is read in each transaction, so that a late event cannot restore an older copy. */
function updateApplications(
  query: Query,
  readFields: (transaction: Transaction) => Promise<Partial<Application> | null>,
): Promise<void> {
  return forEachPage(query.select(), (snapshots) =>
    firestore.runTransaction(async (transaction) => {
      const fields = await readFields(transaction);
      if (!fields) return;
      for (const { ref } of snapshots) transaction.update(ref, fields);
    }),
  );
}

export const onAppliedVacancyUpdated = onDocumentUpdated(
  { ...TRIGGER_OPTIONS, document: 'vacancies/{vacancyId}' },
  async ({ data, params: { vacancyId } }) => {
    const before = vacancyCopySchema.parse(data?.before.data());
    const after = vacancyCopySchema.parse(data?.after.data());
    if (isDeepStrictEqual(before, after)) return;
    await updateApplications(
      getApplicationCollection().where('vacancyId', '==', vacancyId),
      async (transaction) => {
        const vacancy = await findVacancy(vacancyId, transaction);
        return vacancy && { vacancy: toVacancyCopy(vacancy) };
      },
    );
  },
);

/** Removes the headline from a user's applications when the profile becomes private. */
export const onApplicantUpdated = onDocumentUpdated(
  { ...TRIGGER_OPTIONS, document: 'users/{userId}' },
  async ({ data, params: { userId } }) => {
    const before = getVisibleHeadline(headlineSourceSchema.parse(data?.before.data()));
    const after = getVisibleHeadline(headlineSourceSchema.parse(data?.after.data()));
    if (before === after) return;
    await updateApplications(
      getApplicationCollection().where('userId', '==', userId),
      async (transaction) => {
        const user = await findUser(userId, transaction);
        return { applicantHeadline: user && getVisibleHeadline(user) };
      },
    );
  },
);
