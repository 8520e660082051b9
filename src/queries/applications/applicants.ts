import type { ApplicantCounts } from '@garaa/domain/applications/applicantCounts';
import type { Application } from '@garaa/domain/applications/application';
import type { ApplicantDetails } from '@garaa/domain/applications/contracts';
import { withTimeout } from '@garaa/domain/common/async';
import { AppError } from '@garaa/domain/common/errors';
import {
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import {
  fetchApplicants,
  watchApplication,
  type ApplicantFilter,
} from '../../api/applications/applicants';
import { openApplication } from '../../api/applications/callables';
import { REQUEST_TIMEOUT_MS } from '../../api/core/documents';
import { getErrorCode } from '../../api/core/errors';
import type { PageCursor } from '../../api/core/pages';
import { useServices } from '../../context/ServicesContext';
import { useAppMutation, type AppMutation } from '../core/useAppMutation';
import { useLiveQuery } from '../core/useLiveQuery';
import { usePagedQuery } from '../core/usePagedQuery';

export const APPLICANTS_KEY = ['applicants'];

/** Refetches when the vacancy's live `counts` change, so that the list follows them. */
export function useApplicantsQuery(
  filter: ApplicantFilter,
  counts: ApplicantCounts | undefined,
): UseInfiniteQueryResult<Application[]> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const previousCountsRef = useRef(counts);
  useEffect(() => {
    const hasChanged = previousCountsRef.current && previousCountsRef.current !== counts;
    previousCountsRef.current = counts;
    if (hasChanged) void queryClient.invalidateQueries({ queryKey: APPLICANTS_KEY });
  }, [counts, queryClient]);

  return usePagedQuery({
    queryKey: [...APPLICANTS_KEY, filter],
    fetchPage: (cursor: PageCursor | null) => fetchApplicants(firebase, filter, cursor),
    staleTime: 0,
  });
}

export function useApplicationQuery(applicationId: string): UseQueryResult<Application | null> {
  const { firebase } = useServices();
  return useLiveQuery({
    queryKey: ['application', applicationId],
    createWatch: () => watchApplication(firebase, applicationId),
  });
}

/** Opens the application, which records a view. The result lasts only while it is on screen. */
export function useApplicantDetails(applicationId: string): {
  query: UseQueryResult<ApplicantDetails>;
  isDenied: boolean;
} {
  const { firebase } = useServices();
  const query = useQuery({
    queryKey: ['applicantDetails', applicationId],
    queryFn: () => withTimeout(openApplication(firebase, applicationId), REQUEST_TIMEOUT_MS),
    staleTime: 0,
    gcTime: 0,
    meta: { isPersisted: false },
  });
  return { query, isDenied: query.isError && getErrorCode(query.error) === 'forbidden' };
}

/** Opens the application for the applicant's phone number, which no list holds. */
export function useApplicantPhoneMutation(): AppMutation<string, string> {
  const { firebase } = useServices();
  return useAppMutation({
    async mutationFn(applicationId: string) {
      const { phone } = await openApplication(firebase, applicationId);
      if (phone) return phone;
      throw new AppError('applicant_phone_missing', `No phone for id=${applicationId}`);
    },
  });
}
