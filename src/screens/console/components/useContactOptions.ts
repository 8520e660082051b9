import type { Vacancy } from '@garaa/domain/jobs/vacancy';
import type { SelectOption } from '../../../components/SegmentedControl';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { useTeamQuery } from '../../../queries/companies/team';

/** The members who can be a vacancy's contact. The form does not wait for the team to load. */
export function useContactOptions(companyId: string, source?: Vacancy): SelectOption<string>[] {
  const user = useCurrentUser();
  const { data: team } = useTeamQuery(companyId);
  if (team) {
    return team.members
      .filter(({ isSuspended }) => !isSuspended)
      .map(({ id, displayName }) => ({ value: id, label: displayName }));
  }
  const ownOption = { value: user.id, label: user.displayName };
  return source && source.contactUserId !== user.id
    ? [ownOption, { value: source.contactUserId, label: source.contactName }]
    : [ownOption];
}
