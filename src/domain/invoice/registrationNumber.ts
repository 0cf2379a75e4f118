export type RegistrationNumberError = 'format' | 'checkDigit';

export type RegistrationNumberResult =
  | { value: string | null; error: null }
  | { value: null; error: RegistrationNumberError };

// Spaces, and the hyphens, dashes and long-vowel marks that Japanese keyboards produce.
const SEPARATORS = /[\s\-\u2010-\u2015\u2212\u30FC]/g;

/** 9 minus the sum of `digits`, weighted 1, 2, 1, 2… from the right, modulo 9. */
function computeCheckDigit(digits: string): number {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (1 + (index % 2)), 0);
  return 9 - (weightedSum % 9);
}

/** Parses a typed invoice registration number: `T` and the 13-digit corporate number. Blank input gives null. */
export function parseRegistrationNumber(
  input: string,
): RegistrationNumberResult {
  const text = input.normalize('NFKC').replace(SEPARATORS, '').toUpperCase();
  if (text === '') {
    return { value: null, error: null };
  }
  const digits = /^T?(\d{13})$/.exec(text)?.[1];
  if (digits === undefined) {
    return { value: null, error: 'format' };
  }
  return Number(digits[0]) === computeCheckDigit(digits.slice(1))
    ? { value: `T${digits}`, error: null }
    : { value: null, error: 'checkDigit' };
}
