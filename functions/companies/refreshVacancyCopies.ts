import { toCompanySummary, type Company } from '@garaa/domain/companies/company';
import { vacancySchema, type Vacancy } from '@garaa/domain/jobs/vacancy';
import { DELETED_USER_SUMMARY, type User } from '@garaa/domain/users/user';
import { FieldValue } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { firestore } from '../core/admin';
import { forEachPage, parseDocument } from '../core/documents';
import { findCompany, listMembers } from './membership';
import { queryByCompany } from './references';

type CopiedFields = Pick<Vacancy, 'company' | 'contactUserId' | 'contactName' | 'status'>;

function getCopiedFields(vacancy: Vacancy, company: Company, members: User[]): CopiedFields {
  const activeMembers = members.filter(({ isSuspended }) => !isSuspended);
  const contact =
    activeMembers.find(({ id }) => id === vacancy.contactUserId) ??
    members.find(({ id }) => id === company.ownerId);
  return {
    company: toCompanySummary(company),
    contactUserId: contact?.id ?? vacancy.contactUserId,
    contactName: (contact ?? DELETED_USER_SUMMARY).displayName,
    status: activeMembers.length === 0 ? 'closed' : vacancy.status,
  };
}

/**
 * Brings the company summary and the contact on each of its vacancies up to date, and writes only
 * those that differ. A former or suspended member's vacancies pass to the owner; with no active
 * member left, they close.
 */
export function refreshVacancyCopies(companyId: string): Promise<void> {
  return forEachPage(queryByCompany('vacancies', companyId).select(), (page) =>
    // Reading everything in the transaction keeps a slow refresh from restoring older values.
    firestore.runTransaction(async (transaction) => {
      const company = await findCompany(companyId, transaction);
      if (!company) return;
      const members = await listMembers(companyId, transaction);
      for (const snapshot of await transaction.getAll(...page.map(({ ref }) => ref))) {
        const vacancy = parseDocument(snapshot, vacancySchema);
        const fields = getCopiedFields(vacancy, company, members);
        if (isDeepStrictEqual(vacancy, { ...vacancy, ...fields })) continue;
        transaction.update(snapshot.ref, { ...fields, updatedAt: FieldValue.serverTimestamp() });
      }
    }),
  );
}
