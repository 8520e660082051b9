import type { PdfExporter } from '../../src/services/types';

export class FakePdfExporter implements PdfExporter {
  readonly documents: { html: string; fileName: string }[] = [];
  /** Every export rejects with this error until it is set back to null. */
  exportError: Error | null = null;

  async exportPdf(html: string, fileName: string): Promise<void> {
    if (this.exportError) throw this.exportError;
    this.documents.push({ html, fileName });
  }
}
