import type { RouteDefinition } from '../../navigation/defineRoute';

export type JobsParamList = {
  JobDetail: { vacancyId: string };
  SavedJobs: undefined;
  JobAlerts: undefined;
  Availability: undefined;
};

export const JOBS_ROUTES: RouteDefinition[] = [];
