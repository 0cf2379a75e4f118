import type { PdfRenderer } from '../../src/services/PdfRenderer';
import type { FakeFileSharing } from './FakeFileSharing';
import { FaultInjector } from './FaultInjector';

/** Stores the HTML itself as the content of the PDF, among the temporary files of `fileSharing`. */
export class FakePdfRenderer implements PdfRenderer {
  faults = new FaultInjector<PdfRenderer>();

  constructor(private fileSharing: FakeFileSharing) {}

  renderPdf(html: string, fileName: string): Promise<string> {
    return this.faults.runCall('renderPdf', () =>
      this.fileSharing.addTemporaryFile({ fileName, content: html }),
    );
  }
}
