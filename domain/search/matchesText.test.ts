import { matchesInflectedText, matchesText } from './matchesText';

test.each([
  ['kofe ugluu', 'Өглөө Кофе', true],
  ['', 'Өглөө Кофе', true],
  ['кофе тал', 'Өглөө Кофе', false],
  ['офе', 'Өглөө Кофе', false],
  ['coffee', '\u0421offee House', true],
])('query "%s" against "%s" is %s', (query, text, expected) => {
  expect(matchesText(query, text)).toBe(expected);
});

test.each([
  ['ШАТАР', 'Шатрын клуб', true],
  ['shatar klub', 'Шатрын клуб', true],
  ['мэтгэлцээний', 'Мэтгэлцээн', true],
  ['шат', 'Шатрын клуб', true],
  ['шагай', 'Шатрын клуб', false],
])('inflected query "%s" against "%s" is %s', (query, text, expected) => {
  expect(matchesInflectedText(query, text)).toBe(expected);
});
