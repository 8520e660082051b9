import type { PdfExporter } from '../../../src/services/types';
import { RUBIK_FONTS } from '../fonts';

const PRINT_CSS = [
  '@page { size: A4 }',
  ...RUBIK_FONTS.map(
    ({ weight, url }) =>
      `@font-face { font-family: Rubik; font-weight: ${weight}; src: url("${url}") }`,
  ),
].join('\n');

/** Opens the browser's print dialog, which can save a PDF. */
export const pdfExporter: PdfExporter = {
  async exportPdf(html, fileName) {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    const frameWindow = frame.contentWindow;
    if (!frameWindow) throw new Error(`The print frame has no window: fileName=${fileName}`);
    const { head, fonts } = frameWindow.document;
    frameWindow.document.title = fileName;
    head.append(Object.assign(document.createElement('style'), { textContent: PRINT_CSS }));
    await Promise.all(RUBIK_FONTS.map(({ weight }) => fonts.load(`${weight} 1em Rubik`)));
    frameWindow.addEventListener('afterprint', () => frame.remove());
    frameWindow.print();
  },
};
