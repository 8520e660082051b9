import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { PdfExporter } from '../types';

const A4_SIZE_PT = { width: 595, height: 842 };
// Read by iOS only; Android takes its margins from the document's `@page` rule.
const MARGINS_PT = { top: 40, right: 40, bottom: 40, left: 40 };
// A file name holds 255 bytes, and a character takes up to four.
const MAX_BASE_NAME_LENGTH = 60;

const FONTS = [
  { fileName: 'Rubik-Regular.ttf', weight: 400 },
  { fileName: 'Rubik-Medium.ttf', weight: 500 },
  { fileName: 'Rubik-SemiBold.ttf', weight: 600 },
  { fileName: 'Rubik-Bold.ttf', weight: 700 },
];

/** The print web view cannot load the app's files, so the font is inlined. */
async function buildFontFace({ fileName, weight }: (typeof FONTS)[number]): Promise<string> {
  const path = Platform.OS === 'android' ? `fonts/${fileName}` : fileName;
  const source = `url(data:font/ttf;base64,${await new File(Paths.bundle, path).base64()})`;
  return `@font-face{font-family:Rubik;font-weight:${weight};src:${source}}`;
}

/** `fileName` may hold a user's name, so path separators and reserved characters are replaced. */
function sanitizeFileName(fileName: string): string {
  const baseName = fileName.replace(/\.pdf$/i, '').replace(/[\s"#%*/:<>?[\\\]^|]+/g, ' ');
  return `${[...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('').trim()}.pdf`;
}

export const pdfExporter: PdfExporter = {
  async exportPdf(html, fileName) {
    const fontFaces = await Promise.all(FONTS.map(buildFontFace));
    const { uri } = await printToFileAsync({
      // Anything before the doctype would switch the page to quirks mode.
      html: `${html}<style>${fontFaces.join('')}</style>`,
      ...A4_SIZE_PT,
      margins: MARGINS_PT,
      // Android's web view would otherwise scale the text by the phone's font size.
      textZoom: 100,
    });

    // The recipient sees the file's name, and the printer chooses a random one.
    const namedFile = new File(Paths.cache, sanitizeFileName(fileName));
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
