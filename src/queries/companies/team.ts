import { withTimeout } from '@garaa/domain/common/async';
import {
  acceptInvitationContract,
  createInvitationContract,
  revokeInvitationsContract,
} from '@garaa/domain/companies/invitation';
import {
  getTeamContract,
  leaveCompanyContract,
  removeMemberContract,
  transferOwnershipContract,
  type Team,
} from '@garaa/domain/companies/team';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { invokeCallable } from '../../api/core/callables';
import { REQUEST_TIMEOUT_MS } from '../../api/core/documents';
import { useServices } from '../../context/ServicesContext';
import { useCallableMutation, type CallableMutation } from '../core/useCallableMutation';
import { VACANCIES_KEY } from '../jobs/vacancies';
import { COMPANIES_KEY } from './companies';

const TEAM_KEY = [...COMPANIES_KEY, 'team'];

export function useTeamQuery(companyId: string): UseQueryResult<Team> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: [...TEAM_KEY, companyId],
    queryFn: () =>
      withTimeout(invokeCallable(firebase, getTeamContract, { companyId }), REQUEST_TIMEOUT_MS),
    // A notification that someone has joined opens the team, which must then include them.
    staleTime: 0,
  });
}

export function useCreateInvitationMutation(): CallableMutation<typeof createInvitationContract> {
  return useCallableMutation(createInvitationContract, [TEAM_KEY]);
}

export function useRevokeInvitationsMutation(): CallableMutation<typeof revokeInvitationsContract> {
  return useCallableMutation(revokeInvitationsContract, [TEAM_KEY]);
}

export function useAcceptInvitationMutation(): CallableMutation<typeof acceptInvitationContract> {
  return useCallableMutation(acceptInvitationContract, [COMPANIES_KEY]);
}

export function useRemoveMemberMutation(): CallableMutation<typeof removeMemberContract> {
  return useCallableMutation(removeMemberContract, [COMPANIES_KEY, VACANCIES_KEY]);
}

export function useTransferOwnershipMutation(): CallableMutation<typeof transferOwnershipContract> {
  return useCallableMutation(transferOwnershipContract, [COMPANIES_KEY]);
}

export function useLeaveCompanyMutation(): CallableMutation<typeof leaveCompanyContract> {
  return useCallableMutation(leaveCompanyContract, [COMPANIES_KEY]);
}
