export type ShareResult = 'shared' | 'cancelled';

export interface FileSharing {
  /** Writes `content` as UTF-8 to a temporary file named `fileName`. Resolves to its path. */
  writeTemporaryFile(fileName: string, content: string): Promise<string>;
  shareFile(path: string, mimeType: string): Promise<ShareResult>;
  /**
   * Removes every file that `writeTemporaryFile` or `PdfRenderer` wrote. On Android the
   * receiving app may still be reading a file when `shareFile` resolves.
   */
  removeTemporaryFiles(): Promise<void>;
}
