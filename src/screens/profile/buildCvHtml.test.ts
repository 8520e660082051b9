import { buildCvEntry } from '../../../test/helpers/buildCvEntry';
import { buildCvHtml } from './buildCvHtml';

const USER = { displayName: 'Г.Ану', headline: null, city: 'MN11' };
const ACCOUNT = { email: 'anu@example.mn', phone: null };

it('escapes markup in every field that the user writes', () => {
  const text = '<b>&"{{name}}';
  const html = buildCvHtml(
    { ...USER, displayName: text, headline: text },
    { ...ACCOUNT, email: text },
    [
      buildCvEntry({ title: text, organisation: text, description: text }),
      buildCvEntry({ section: 'skill', title: text, level: 3 }),
    ],
  );
  expect(html).not.toContain('<b>');
  expect(html.match(/&#60;b&#62;&#38;&#34;\{\{name\}\}/g)).toHaveLength(8);
});

it('prints only the sections that have entries', () => {
  const html = buildCvHtml(USER, ACCOUNT, [buildCvEntry()]);
  expect(html.match(/<h2>.*?<\/h2>/g)).toEqual(['<h2>Туршлага</h2>']);
});

it('prints an ongoing period', () => {
  const html = buildCvHtml(USER, ACCOUNT, [buildCvEntry({ endDate: null })]);
  expect(html).toContain('2026.06 – одоог хүртэл');
});
