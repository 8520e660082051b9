import { buildVacancy, buildVacancyIndex } from '../../test/helpers/jobBuilders';
import { suggestFilterRemoval } from './facets';
import { EMPTY_FILTERS } from './filters';

const index = buildVacancyIndex([
  buildVacancy({ id: 'a', title: 'Бариста', shifts: ['evening'] }),
  buildVacancy({ id: 'b', title: 'Жолооч', shifts: ['night'] }),
  buildVacancy({ id: 'c', title: 'Нярав', shifts: ['night'] }),
]);

function suggestRemoval(filters) {
  return suggestFilterRemoval(
    index,
    { ...EMPTY_FILTERS, ...filters },
    { nowMs: 0, availability: null },
  );
}

test('offers another filter before the query', () => {
  expect(suggestRemoval({ query: 'бариста', shifts: ['night'] })).toEqual({
    name: 'shifts',
    resultCount: 1,
  });
});

test('offers the query when nothing else helps', () => {
  expect(suggestRemoval({ query: 'нисгэгч', shifts: ['night'] })).toEqual({
    name: 'query',
    resultCount: 2,
  });
});

test('offers nothing when no single removal gives results', () => {
  expect(suggestRemoval({ types: ['internship'], shifts: ['morning'] })).toBeNull();
});
