export interface PdfRenderer {
  /** Renders `html` on A4 pages to a temporary file named `fileName`. Resolves to its path. */
  renderPdf(html: string, fileName: string): Promise<string>;
}
