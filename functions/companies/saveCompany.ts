import { HOUR_MS } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import { companySchema, type Company } from '@garaa/domain/companies/company';
import { saveCompanyContract, type CompanyInput } from '@garaa/domain/companies/companyInput';
import { toStoredLocation } from '@garaa/domain/companies/locationInput';
import { isOwnMediaKey } from '@garaa/domain/media/media';
import { buildNameSearchKeys } from '@garaa/domain/search/nameKeys';
import type { User } from '@garaa/domain/users/user';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { findDocument } from '../core/documents';
import { deleteUnusedPhoto } from '../media/unusedPhotos';
import { getUserReference, requireCompanyMember } from '../users/users';
import { assertNoCompany, reloadUser } from './membership';
import { getCompanyReference } from './references';
import { refreshVacancyCopies } from './refreshVacancyCopies';

/** Creates or updates the company, and resolves with its previous state. */
async function writeCompany(
  { companyId, location, ...content }: CompanyInput,
  caller: User,
  transaction: Transaction,
): Promise<Company | null> {
  const reference = getCompanyReference(companyId);
  const user = await reloadUser(caller, transaction);
  const previous = await findDocument(reference, companySchema, transaction);
  const { name, logoKey } = content;
  if (logoKey && logoKey !== previous?.logoKey && !isOwnMediaKey(logoKey, user.id, 'logo')) {
    throw new AppError('forbidden', `logoKey is not a logo uploaded by userId=${user.id}`);
  }
  const fields = { ...content, ...toStoredLocation(location), nameKeys: buildNameSearchKeys(name) };

  if (previous) {
    requireCompanyMember(user, companyId);
    const isVerified = previous.isVerified && previous.name === name;
    transaction.update(reference, { ...fields, isVerified });
  } else {
    assertNoCompany(user);
    transaction.update(getUserReference(user.id), { companyId });
    transaction.create(reference, {
      ...fields,
      ownerId: user.id,
      isVerified: false,
      memberCount: 1,
      responseMetrics: null,
      createdAt: FieldValue.serverTimestamp(),
    });
  }
  return previous;
}

export const saveCompany = defineCallable(
  saveCompanyContract,
  { roles: ['employer'], rateLimit: { maxCount: 20, windowMs: HOUR_MS } },
  async (input, user) => {
    const previous = await firestore.runTransaction((transaction) =>
      writeCompany(input, user, transaction),
    );
    // Unconditional, so that a retry finishes an interrupted refresh.
    await refreshVacancyCopies(input.companyId);
    if (previous?.logoKey) await deleteUnusedPhoto(previous.logoKey);
    return null;
  },
);
