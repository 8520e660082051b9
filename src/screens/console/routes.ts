import { defineRoute, type RouteDefinition } from '../../navigation/defineRoute';
import { CompanyFormScreen } from './CompanyFormScreen';
import { CompanyProfileScreen } from './CompanyProfileScreen';
import { CompanyTeamScreen } from './CompanyTeamScreen';
import { JoinCompanyScreen } from './JoinCompanyScreen';
import { ReopenVacancyScreen } from './ReopenVacancyScreen';
import { VacancyFormScreen } from './VacancyFormScreen';

export type ConsoleParamList = {
  CompanyProfile: { companyId: string };
  CompanyForm: undefined;
  CompanyTeam: undefined;
  JoinCompany: { code?: string } | undefined;
  /** `vacancyId` edits that vacancy; `sourceVacancyId` starts a new one as its copy. */
  VacancyForm: { vacancyId?: string; sourceVacancyId?: string } | undefined;
  ReopenVacancy: { vacancyId: string };
};

export const CONSOLE_ROUTES: RouteDefinition[] = [
  defineRoute('CompanyProfile', 'companies/:companyId', CompanyProfileScreen),
  defineRoute('CompanyForm', 'console/company', CompanyFormScreen),
  defineRoute('CompanyTeam', 'console/team', CompanyTeamScreen),
  defineRoute('JoinCompany', 'console/join', JoinCompanyScreen),
  defineRoute('VacancyForm', 'console/vacancy', VacancyFormScreen),
  defineRoute('ReopenVacancy', 'console/vacancies/:vacancyId/reopen', ReopenVacancyScreen),
];
