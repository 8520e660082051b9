import { toCompanySummary } from '@garaa/domain/companies/company';
import {
  managedVacancySchema,
  saveVacancyContract,
  toVacancyContent,
} from '@garaa/domain/companies/vacancyInput';
import { FieldValue } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { findDocument } from '../core/documents';
import { requireActiveMember, requireOwnCompany } from './membership';
import { getVacancyReference } from './references';
import {
  assertDeadlineAhead,
  assertVacancyEditable,
  getDeadlineEnd,
  VACANCY_RATE_LIMIT,
} from './vacancyWrites';

/** Publishes a new vacancy, or edits an existing one without changing its status. */
export const saveVacancy = defineCallable(
  saveVacancyContract,
  { roles: ['employer'], rateLimit: VACANCY_RATE_LIMIT },
  (input, user) =>
    firestore.runTransaction(async (transaction) => {
      const reference = getVacancyReference(input.vacancyId);
      const company = await requireOwnCompany(user, transaction);
      const previous = await findDocument(reference, managedVacancySchema, transaction);
      if (previous) assertVacancyEditable(previous, company.id);
      if (input.deadline !== previous?.deadline) assertDeadlineAhead(input.deadline);
      const contact = await requireActiveMember(company.id, input.contactUserId, transaction);

      const now = FieldValue.serverTimestamp();
      const fields = {
        ...toVacancyContent(input),
        companyId: company.id,
        company: toCompanySummary(company),
        contactName: contact.displayName,
        deadlineEndsAt: getDeadlineEnd(input.deadline),
        updatedAt: now,
      };
      if (previous) transaction.update(reference, fields);
      else transaction.create(reference, { ...fields, status: 'open', createdAt: now });
      return null;
    }),
);
