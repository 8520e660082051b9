import { getLocationName } from '@garaa/domain/common/locations';
import type { Company } from '@garaa/domain/companies/company';
import { i18n } from '.';
import { joinFacts } from './joinFacts';

/** `Сүхбаатар · 11-50 ажилтан`. */
export function formatCompanyFacts({ city, district, sizeRange }: Company): string {
  const size = i18n.t('companies.employeeCount', { range: sizeRange });
  return joinFacts(getLocationName(city, district), size);
}
