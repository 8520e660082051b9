import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { contentsByUri } from '../../../test/setup/mockExpoFileSystem';
import { pdfExporter } from './pdfExporter';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/setup/mockExpoFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const HTML = '<!doctype html><p>Өлзий, 9,000₮</p>';

beforeEach(() => {
  contentsByUri.clear();
  for (const style of ['Regular', 'Medium', 'SemiBold', 'Bold']) {
    contentsByUri.set(`file:///bundle/Rubik-${style}.ttf`, style);
  }
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    contentsByUri.set('file:///cache/Print/random.pdf', 'new PDF');
    return { uri: 'file:///cache/Print/random.pdf', numberOfPages: 1 };
  });
});

async function getPrintOptions() {
  await pdfExporter.exportPdf(HTML, 'CV.pdf');
  return jest.mocked(printToFileAsync).mock.lastCall[0];
}

test('prints on A4', async () => {
  expect(await getPrintOptions()).toMatchObject({ width: 595, height: 842 });
});

test("ignores the phone's font size", async () => {
  expect((await getPrintOptions()).textZoom).toBe(100);
});

test('keeps the doctype first', async () => {
  expect((await getPrintOptions()).html).toMatch(/^<!doctype html><p>Өлзий, 9,000₮<\/p><style>/);
});

test('embeds Rubik', async () => {
  expect((await getPrintOptions()).html).toContain(
    '@font-face{font-family:Rubik;font-weight:700;src:url(data:font/ttf;base64,Qm9sZA==)}',
  );
});

test.each([
  ['Б.Ану CV.pdf', 'file:///cache/Б.Ану CV.pdf'],
  ['Ану', 'file:///cache/Ану.pdf'],
  ['a/b<c>?.pdf', 'file:///cache/a b c.pdf'],
  ['ө'.repeat(200), `file:///cache/${'ө'.repeat(60)}.pdf`],
])('shares "%s" under a valid file name', async (fileName, expectedUri) => {
  await pdfExporter.exportPdf(HTML, fileName);
  expect(jest.mocked(shareAsync).mock.lastCall[0]).toBe(expectedUri);
});

test('replaces an earlier export of the same name', async () => {
  contentsByUri.set('file:///cache/CV.pdf', 'old PDF');
  await pdfExporter.exportPdf(HTML, 'CV.pdf');
  expect(contentsByUri.get('file:///cache/CV.pdf')).toBe('new PDF');
});
