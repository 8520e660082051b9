import { AppError } from '@garaa/domain/common/errors';
import { companySchema, type Company } from '@garaa/domain/companies/company';
import { MAX_MEMBER_COUNT } from '@garaa/domain/companies/team';
import { userSchema, type User } from '@garaa/domain/users/user';
import type { Transaction } from 'firebase-admin/firestore';
import { findDocument, findDocuments, requireDocument } from '../core/documents';
import { findUser, getUserReference, requireCompanyMember } from '../users/users';
import { getCompanyReference, queryByCompany } from './references';

export function findCompany(companyId: string, transaction?: Transaction): Promise<Company | null> {
  return findDocument(getCompanyReference(companyId), companySchema, transaction);
}

export function requireCompany(companyId: string, transaction?: Transaction): Promise<Company> {
  return requireDocument(getCompanyReference(companyId), companySchema, transaction);
}

/** The company's members, oldest account first. */
export async function listMembers(companyId: string, transaction?: Transaction): Promise<User[]> {
  const members = await findDocuments(queryByCompany('users', companyId), userSchema, transaction);
  return members.sort((left, right) => left.createdAt - right.createdAt);
}

/** Reads the caller again, so that a concurrent change of membership restarts the transaction. */
export function reloadUser(user: User, transaction: Transaction): Promise<User> {
  return requireDocument(getUserReference(user.id), userSchema, transaction);
}

export async function requireOwnCompany(user: User, transaction: Transaction): Promise<Company> {
  return requireCompany(requireCompanyMember(await reloadUser(user, transaction)), transaction);
}

export async function requireOwnership(user: User, transaction: Transaction): Promise<Company> {
  const company = await requireOwnCompany(user, transaction);
  if (company.ownerId !== user.id) {
    throw new AppError('forbidden', `userId=${user.id} does not own companyId=${company.id}`);
  }
  return company;
}

/** A member who can take on a duty: the ownership, or a vacancy's contact. */
export async function requireActiveMember(
  companyId: string,
  userId: string,
  transaction: Transaction,
): Promise<User> {
  const member = await findUser(userId, transaction);
  if (member?.companyId !== companyId || member.isSuspended) {
    throw new AppError(
      'member_unavailable',
      `userId=${userId} is not an active member of companyId=${companyId}`,
    );
  }
  return member;
}

export function assertNoCompany({ id, companyId }: User): void {
  if (companyId === null) return;
  throw new AppError('company_already_joined', `userId=${id} belongs to companyId=${companyId}`);
}

export function assertTeamHasRoom({ id, memberCount }: Company): void {
  if (memberCount < MAX_MEMBER_COUNT) return;
  throw new AppError('team_full', `companyId=${id} has memberCount=${memberCount}`);
}
