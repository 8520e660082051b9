import { managedVacancySchema, reopenVacancyContract } from '@garaa/domain/companies/vacancyInput';
import { FieldValue } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { requireDocument } from '../core/documents';
import { requireOwnCompany } from './membership';
import { getVacancyReference } from './references';
import {
  assertDeadlineAhead,
  assertVacancyEditable,
  getDeadlineEnd,
  VACANCY_RATE_LIMIT,
} from './vacancyWrites';

/** Makes a closed or expired vacancy take applications again, until `deadline`. */
export const reopenVacancy = defineCallable(
  reopenVacancyContract,
  { roles: ['employer'], rateLimit: VACANCY_RATE_LIMIT },
  ({ vacancyId, deadline }, user) =>
    firestore.runTransaction(async (transaction) => {
      const reference = getVacancyReference(vacancyId);
      const company = await requireOwnCompany(user, transaction);
      const vacancy = await requireDocument(reference, managedVacancySchema, transaction);
      assertVacancyEditable(vacancy, company.id);
      assertDeadlineAhead(deadline);
      transaction.update(reference, {
        status: 'open',
        deadline,
        deadlineEndsAt: getDeadlineEnd(deadline),
        updatedAt: FieldValue.serverTimestamp(),
      });
      return null;
    }),
);
