import type { RouteDefinition } from '../../navigation/defineRoute';

export type ApplicationsParamList = {
  Apply: { vacancyId: string };
  Applications: undefined;
  Applicants: { vacancyId: string };
  ApplicantDetail: { applicationId: string };
  CloseVacancy: { vacancyId: string };
};

export const APPLICATIONS_ROUTES: RouteDefinition[] = [];
