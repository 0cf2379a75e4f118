// What file systems reject, what has a meaning in a file URL, and invisible characters.
const UNSAFE_CHARACTERS = /[\\/:*?"<>|#%\p{Cc}\p{Cf}]/gu;

/** Joins `parts` with underscores into a name that is valid on a phone and on Windows. */
export function buildFileName(parts: string[], extension: string): string {
  const baseName = parts
    .join('_')
    .replace(UNSAFE_CHARACTERS, '_')
    // A leading dot would hide the file.
    .replace(/^\./, '_');
  return `${baseName}.${extension}`;
}
