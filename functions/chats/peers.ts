import { AppError } from '@garaa/domain/common/errors';
import { companySummarySchema, type CompanySummary } from '@garaa/domain/companies/company';
import { isVacancyOpen, vacancySchema } from '@garaa/domain/jobs/vacancy';
import { getPairId, type User } from '@garaa/domain/users/user';
import { hasAppliedToCompany } from '../applications/applications';
import { firestore } from '../core/admin';
import { findDocument, findDocuments } from '../core/documents';
import { findUser, isBlockedEitherWay } from '../users/users';
import { getConversationReference } from './conversations';

const MAX_CHECKED_VACANCY_COUNT = 50;

async function isOpenVacancyContact(userId: string): Promise<boolean> {
  const vacancies = await findDocuments(
    firestore
      .collection('vacancies')
      .where('contactUserId', '==', userId)
      .where('status', '==', 'open')
      .orderBy('updatedAt', 'desc')
      .limit(MAX_CHECKED_VACANCY_COUNT),
    vacancySchema,
  );
  return vacancies.some((vacancy) => isVacancyOpen(vacancy, Date.now()));
}

async function canMessage(sender: User, peer: User): Promise<boolean> {
  if (await isBlockedEitherWay(sender.id, peer.id)) return false;
  if ((await getConversationReference(getPairId(sender.id, peer.id)).get()).exists) return true;
  if (peer.isSuspended) return false;
  if (peer.visibility !== 'private' || (await isOpenVacancyContact(peer.id))) return true;
  return sender.companyId !== null && hasAppliedToCompany(peer.id, sender.companyId);
}

/** One error for every cause, so that the sender cannot tell a block from a private profile. */
export async function requirePeer(sender: User, peerId: string): Promise<User> {
  const peer = peerId === sender.id ? null : await findUser(peerId);
  if (!peer || !(await canMessage(sender, peer))) {
    throw new AppError('chat_unavailable', `userId=${sender.id} cannot message userId=${peerId}`);
  }
  return peer;
}

export async function findCompanySummary({ companyId }: User): Promise<CompanySummary | null> {
  if (companyId === null) return null;
  return findDocument(firestore.doc(`companies/${companyId}`), companySummarySchema);
}
