import Papa from 'papaparse';
import type { ChecklistRow } from './checklist';

const CSV_COLUMNS = [
  'title',
  'due',
  'status',
  'memo',
  'period',
  'category',
  'originalDue',
  'doneOn',
] as const satisfies (keyof ChecklistRow)[];

// Papa Parse's default pattern misses a multi-line cell, leading white space and the full-width
// signs that Japanese Excel accepts.
const FORMULA_PATTERN = /^[\t\r]|^\s*[=+\-@＝＋－−＠]/;
// Excel drops leading zeros, and shows 12 digits or more, such as a receipt number, with an exponent.
const LOSSY_NUMBER_PATTERN = /^\s*(?:[0０][\d０-９]+|[\d０-９]{12,})\s*$/;

const ESCAPED_CELL_PATTERN = new RegExp(
  `${FORMULA_PATTERN.source}|${LOSSY_NUMBER_PATTERN.source}`,
);

/** Returns CSV for Japanese Excel: a BOM, CRLF, and an apostrophe before a cell that would not stay text. */
export function buildChecklistCsv(
  header: ChecklistRow,
  rows: ChecklistRow[],
): string {
  const cells = [header, ...rows].map(row =>
    CSV_COLUMNS.map(column => row[column]),
  );
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse(cells, {
      newline: '\r\n',
      escapeFormulae: ESCAPED_CELL_PATTERN,
    })
  );
}
