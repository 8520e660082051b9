import { getCompanyMonogram, getPersonMonogram } from './monogram';

test.each([
  ['Г.Ану', 'А'],
  ['Ц. Мөнх-Эрдэнэ', 'М'],
  ['  өлзий ', 'Ө'],
  ['Б.', 'Б'],
  ['🙂', '?'],
])('derives the person monogram of %s as %s', (name, expectedMonogram) => {
  expect(getPersonMonogram(name)).toBe(expectedMonogram);
});

test.each([
  ['Өглөө Кофе ХХК', 'ӨК'],
  ['«Тал» & Софт', 'ТС'],
  ['Номин', 'Н'],
])('derives the company monogram of %s as %s', (name, expectedMonogram) => {
  expect(getCompanyMonogram(name)).toBe(expectedMonogram);
});
