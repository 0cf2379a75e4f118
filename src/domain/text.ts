import { z } from 'zod';

/** Counts code points, so that `𠮷` is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** A string of at most `maxLength` code points. */
export function createTextSchema(maxLength: number) {
  return z.string().refine(text => countCharacters(text) <= maxLength, {
    error: `must be at most ${maxLength} characters`,
  });
}

export const MAX_NAME_LENGTH = 40;

export type NameError = 'required' | 'tooLong';

/** Validates a typed name. `String.prototype.trim` also removes full-width spaces. */
export function validateName(
  input: string,
  { isRequired }: { isRequired: boolean },
): NameError | null {
  const length = countCharacters(input.trim());
  if (isRequired && length === 0) {
    return 'required';
  }
  return length > MAX_NAME_LENGTH ? 'tooLong' : null;
}
