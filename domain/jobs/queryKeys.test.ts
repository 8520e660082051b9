import { buildVacancy, buildVacancyIndex } from '../../test/helpers/jobBuilders';
import { EMPTY_FILTERS } from './filters';
import { listAlertLookupKeys, listVacancyLookupKeys } from './jobAlert';
import { searchText } from './searchVacancies';

const vacancies = [
  { id: 'accountant', title: 'Ерөнхий нягтлан бодогч', type: 'full_time', shifts: ['afternoon'] },
  { id: 'cashier', title: 'Кассын ажилтан', type: 'part_time', shifts: ['morning'] },
  { id: 'designer', title: 'График дизайнер', type: 'internship', shifts: ['afternoon'] },
  { id: 'developer', title: 'Backend хөгжүүлэгч', type: 'full_time', shifts: ['afternoon'] },
  { id: 'driver', title: 'Жолооч', type: 'full_time', shifts: ['night'], district: 'MN1116' },
  { id: 'lead', title: 'Ээлжийн ахлах', type: 'full_time', shifts: ['morning'] },
  { id: 'manager', title: 'Оффис менежер', type: 'full_time', shifts: ['evening'] },
  { id: 'sales', title: 'Sales Manager', type: 'full_time', shifts: ['afternoon'] },
  { id: 'waiter', title: 'Зөөгч', type: 'part_time', shifts: ['evening'] },
].map((fields) => buildVacancy(fields));
const index = buildVacancyIndex(vacancies);

const EXPECTED_IDS_BY_QUERY = [
  ['жолоочийн ажил хайж байна', ['driver']],
  ['zuugch awna', ['waiter']],
  ['зөөгчийн ажлын байр', ['waiter']],
  ['ажил', ['cashier']],
  ['tsagiin ajil', ['cashier', 'waiter']],
  ['part-time', ['cashier', 'waiter']],
  ['oroin tsagiin ajil', ['waiter']],
  ['бүтэн цагийн оройн ажил', ['manager']],
  ['shuniin ajil', ['driver']],
  ['оройн ээлж', ['manager', 'waiter']],
  ['shuniin eeljiin ajil', ['driver']],
  ['ээлжийн ахлах', ['lead']],
  ['оюутны цагийн ажил', ['cashier', 'waiter']],
  ['программист', ['developer']],
  ['дадлага', ['designer']],
  ['songino hairhan', ['driver']],
  ['zoogch ub', ['waiter']],
  ['manager', ['manager', 'sales']],
  ['graphic designer', ['designer']],
  ['ерөнхий нябо', ['accountant']],
];

test.each(EXPECTED_IDS_BY_QUERY)('"%s" finds %j', (query, expectedIds) => {
  const result = searchText(index, query, { by: 'newest' }, 0);
  expect(result.vacancies.map(({ id }) => id)).toEqual(expectedIds);
});

test.each(EXPECTED_IDS_BY_QUERY)('an alert for "%s" is looked up for %j', (query, expectedIds) => {
  const alertKeys = listAlertLookupKeys({ ...EMPTY_FILTERS, query }, 'exact');
  const candidateIds = vacancies
    .filter((vacancy) => listVacancyLookupKeys(vacancy).some((key) => alertKeys.includes(key)))
    .map(({ id }) => id);
  expect(candidateIds).toEqual(expect.arrayContaining(expectedIds));
});
