import { defineRoute, type RouteDefinition } from '../../navigation/defineRoute';
import { ApplicantDetailScreen } from './ApplicantDetailScreen';
import { ApplicantsScreen } from './ApplicantsScreen';
import { ApplicationsScreen } from './ApplicationsScreen';
import { ApplyScreen } from './ApplyScreen';
import { CloseVacancyScreen } from './CloseVacancyScreen';
import { StageChangeScreen } from './StageChangeScreen';

export type ApplicationsParamList = {
  Apply: { vacancyId: string };
  Applications: undefined;
  Applicants: { vacancyId: string };
  ApplicantDetail: { applicationId: string };
  /** `stage` is preselected if the application can move to it. */
  StageChange: { applicationId: string; stage?: string };
  CloseVacancy: { vacancyId: string };
};

export const APPLICATIONS_ROUTES: RouteDefinition[] = [
  defineRoute('Apply', 'jobs/:vacancyId/apply', ApplyScreen),
  defineRoute('Applications', 'applications', ApplicationsScreen),
  defineRoute('Applicants', 'console/vacancies/:vacancyId/applicants', ApplicantsScreen),
  defineRoute('ApplicantDetail', 'console/applications/:applicationId', ApplicantDetailScreen),
  defineRoute('StageChange', 'console/applications/:applicationId/stage', StageChangeScreen),
  defineRoute('CloseVacancy', 'console/vacancies/:vacancyId/close', CloseVacancyScreen),
];
