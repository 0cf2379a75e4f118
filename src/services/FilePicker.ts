export interface PickedFile {
  sizeBytes: number;
  /** Decodes the file as UTF-8, and rejects if it is not. Call it at most once. */
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
