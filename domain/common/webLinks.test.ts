import { splitWebLinks } from './webLinks';

function listUrls(text: string) {
  return splitWebLinks(text).flatMap(({ url }) => url ?? []);
}

test.each([
  ['Https://example.mn/ажил.', ['https://example.mn/ажил']],
  ['(www.example.mn), http://a.mn?b=1!', ['https://www.example.mn', 'http://a.mn?b=1']],
  ['1,500,000₮, Node.js, awww.nice', []],
  ['javascript:alert(1) tel:99112233', []],
])('finds the links of %j', (text, expectedUrls) => {
  expect(listUrls(text)).toEqual(expectedUrls);
});

test('keeps every character of the text', () => {
  const text = 'www.a.mn\n болон https://b.mn/c.';
  expect(
    splitWebLinks(text)
      .map((part) => part.text)
      .join(''),
  ).toBe(text);
});
