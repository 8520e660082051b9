import { buildNameSearchKeys, getNameQueryKey } from './nameKeys';

test.each([
  ['Б.Болд', 'bold'],
  ['Б.Болд', 'Б. БОЛ'],
  ['Ц.Мөнх-Эрдэнэ', 'monkh'],
  ['Ц.Мөнх-Эрдэнэ', 'erdene'],
  ['Ц.Мөнх-Эрдэнэ', 'munherdene'],
  ['Б.Тэмүүлэн', 'temvvlen'],
  ['Г.Отгонбаярсайханцэцэг', 'otgonbayarsaihantsetseg'],
])('the keys of %s contain the key of the query %s', (name, query) => {
  expect(buildNameSearchKeys(name)).toContain(getNameQueryKey(query));
});

test('the keys are the prefixes of each word', () => {
  expect(buildNameSearchKeys('Г.Ану')).toEqual(['g', 'a', 'an', 'anu']);
});

test('a query without letters has no key', () => {
  expect(getNameQueryKey(' .- ')).toBeNull();
});
