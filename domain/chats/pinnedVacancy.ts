import type { Vacancy } from '../jobs/vacancy';
import type { Conversation } from './conversation';

interface PinContext {
  userCompanyId: string | null;
  peerId: string;
  conversation: Conversation | null | undefined;
}

/** A link can name any vacancy, and showing a stranger's would let the peer pose as its employer. */
export function canShowVacancy(
  vacancy: Pick<Vacancy, 'id' | 'companyId' | 'contactUserId'>,
  { userCompanyId, peerId, conversation }: PinContext,
): boolean {
  return (
    vacancy.id === conversation?.vacancyId ||
    vacancy.contactUserId === peerId ||
    vacancy.companyId === userCompanyId
  );
}
