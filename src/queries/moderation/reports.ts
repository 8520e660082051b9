import {
  createReportContract,
  resolveReportContract,
  type Report,
} from '@garaa/domain/moderation/report';
import { liftSuspensionContract, type Suspension } from '@garaa/domain/moderation/suspension';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { fetchReportsPage, fetchSuspensionsPage } from '../../api/moderation/reports';
import { useServices } from '../../context/ServicesContext';
import { useCallableMutation, type CallableMutation } from '../core/useCallableMutation';
import { usePagedQuery } from '../core/usePagedQuery';
import { FEED_KEY } from '../feed/postCache';

const MODERATION_KEY = ['moderation'] as const;
// Reports hold copies of private messages and profiles, which must not stay on the phone.
const UNPERSISTED = { meta: { isPersisted: false }, staleTime: 0 };

export function useReportsQuery(): UseInfiniteQueryResult<Report[]> {
  const { firebase } = useServices();
  return usePagedQuery<Report>({
    ...UNPERSISTED,
    queryKey: [...MODERATION_KEY, 'reports'],
    fetchPage: (cursor) => fetchReportsPage(firebase, cursor),
  });
}

export function useSuspensionsQuery(): UseInfiniteQueryResult<Suspension[]> {
  const { firebase } = useServices();
  return usePagedQuery<Suspension>({
    ...UNPERSISTED,
    queryKey: [...MODERATION_KEY, 'suspensions'],
    fetchPage: (cursor) => fetchSuspensionsPage(firebase, cursor),
  });
}

export function useCreateReportMutation(): CallableMutation<typeof createReportContract> {
  return useCallableMutation(createReportContract);
}

export function useResolveReportMutation(): CallableMutation<typeof resolveReportContract> {
  return useCallableMutation(resolveReportContract, [MODERATION_KEY, FEED_KEY]);
}

export function useLiftSuspensionMutation(): CallableMutation<typeof liftSuspensionContract> {
  return useCallableMutation(liftSuspensionContract, [MODERATION_KEY]);
}
