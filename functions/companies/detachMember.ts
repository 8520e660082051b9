import type { Company } from '@garaa/domain/companies/company';
import type { Transaction } from 'firebase-admin/firestore';
import { deleteInvitations } from './invitations';
import { listMembers } from './membership';
import { getCompanyReference } from './references';

/**
 * Updates the company for the departure of `userId`. An owner's successor is the oldest active
 * account. It reads and then writes, so the caller's own writes come after it.
 */
export async function detachMember(
  company: Company,
  userId: string,
  transaction: Transaction,
): Promise<void> {
  const members = await listMembers(company.id, transaction);
  const remainingMembers = members.filter(({ id }) => id !== userId);
  const isOwner = company.ownerId === userId;
  const successor = remainingMembers.find(({ isSuspended }) => !isSuspended) ?? remainingMembers[0];

  if (isOwner) await deleteInvitations(company.id, transaction);
  transaction.update(getCompanyReference(company.id), {
    memberCount: remainingMembers.length,
    ownerId: isOwner && successor ? successor.id : company.ownerId,
    isVerified: company.isVerified && remainingMembers.length > 0,
  });
}
