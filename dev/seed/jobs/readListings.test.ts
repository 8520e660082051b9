import { parseListings } from './readListings';

test.each([
  ['a decimal point', 'title,salaryMin,salaryMax\n"Касс, зөөгч",1500000.0,'],
  ['an exponent', 'title;salaryMin;salaryMax\nКасс, зөөгч;1,5E+06;'],
  ['commas', 'title,salaryMin,salaryMax\n"Касс, зөөгч",1500000,\n'],
  [
    'semicolons, CRLF and a BOM',
    '\uFEFFtitle;salaryMin;salaryMax\r\nКасс, зөөгч;1 500 000;\r\n;;\r\n',
  ],
  [
    'a title row and reordered columns',
    'Зарууд\n\nSalary Max\tTitle\tsalary_min\n\tКасс, зөөгч\t1.5 сая',
  ],
])('reads a file with %s', (_, text) => {
  expect(parseListings(text)).toEqual([
    { title: 'Касс, зөөгч', salaryMin: 1_500_000, salaryMax: null },
  ]);
});

test('names the value and the row of an unreadable salary', () => {
  expect(() => parseListings('title,salaryMin,salaryMax\nКасс,1.5,')).toThrow(
    'Invalid salary="1.5" for title="Касс": salary_ambiguous',
  );
});
