import type { Application } from '@garaa/domain/applications/application';
import { getDay, toTimeMs } from '@garaa/domain/common/dates';
import type { UseQueryResult } from '@tanstack/react-query';
import { watchInterviews } from '../../api/applications/applicants';
import { useServices } from '../../context/ServicesContext';
import { useLiveQuery } from '../core/useLiveQuery';

function getTodayStartMs(): number {
  return toTimeMs(getDay(Date.now()));
}

/** A cached result, or a listener started before midnight, may include earlier days. */
function dropPastInterviews(applications: Application[]): Application[] {
  return applications.filter(
    ({ interview }) => interview && interview.startsAt >= getTodayStartMs(),
  );
}

/** The company's applications with an interview today or later, soonest first. */
export function useUpcomingInterviewsQuery(companyId: string): UseQueryResult<Application[]> {
  const { firebase } = useServices();
  return useLiveQuery({
    queryKey: ['interviews', companyId],
    createWatch: () => watchInterviews(firebase, companyId, getTodayStartMs()),
    select: dropPastInterviews,
  });
}
