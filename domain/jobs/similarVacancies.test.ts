import { buildVacancy, buildVacancyIndex } from '../../test/helpers/jobBuilders';
import { findSimilarVacancies } from './similarVacancies';

const target = buildVacancy({ id: 'target', title: 'Бариста' });

function findSimilarIds(others) {
  const index = buildVacancyIndex([target, ...others.map(buildVacancy)]);
  return findSimilarVacancies(index, target, 1000).map(({ id }) => id);
}

test('a shared title word ranks above the same type alone', () => {
  const others = [
    { id: 'a', title: 'Зөөгч' },
    { id: 'b', title: 'Ахлах бариста' },
  ];
  expect(findSimilarIds(others)).toEqual(['b', 'a']);
});

test.each([
  ['in another city', { city: 'MN45', district: null }],
  ['past its deadline', { deadlineEndsAt: 500 }],
  ['with another title and type', { title: 'Нярав', type: 'full_time' }],
])('omits a vacancy %s', (_, overrides) => {
  expect(findSimilarIds([overrides])).toEqual([]);
});
