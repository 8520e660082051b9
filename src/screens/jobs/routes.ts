import { defineRoute, type RouteDefinition } from '../../navigation/defineRoute';
import { AvailabilityScreen } from './AvailabilityScreen';
import { JobAlertsScreen } from './JobAlertsScreen';
import { JobDetailScreen } from './JobDetailScreen';
import { SavedJobsScreen } from './SavedJobsScreen';

export type JobsParamList = {
  JobDetail: { vacancyId: string };
  SavedJobs: undefined;
  /** `filters` is the current search as JSON, which the screen offers as a new alert. */
  JobAlerts: { filters?: string } | undefined;
  Availability: undefined;
};

export const JOBS_ROUTES: RouteDefinition[] = [
  defineRoute('JobDetail', 'jobs/:vacancyId', JobDetailScreen),
  defineRoute('SavedJobs', 'saved-jobs', SavedJobsScreen),
  defineRoute('JobAlerts', 'job-alerts', JobAlertsScreen),
  defineRoute('Availability', 'availability', AvailabilityScreen),
];
