import type { RouteDefinition } from '../../navigation/defineRoute';

export type ConsoleParamList = {
  CompanyProfile: { companyId: string };
  CompanyForm: undefined;
  CompanyTeam: undefined;
  VacancyForm: { vacancyId?: string; sourceVacancyId?: string } | undefined;
};

export const CONSOLE_ROUTES: RouteDefinition[] = [];
