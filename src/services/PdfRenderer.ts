export interface PdfRenderer {
  /**
   * Renders `html` on A4 pages to a temporary file named `fileName`, which includes the
   * extension. Resolves to its path. On Android the margins come from the `@page` rule.
   */
  renderPdf(html: string, fileName: string): Promise<string>;
}
