import { readFileSync, writeFileSync } from 'node:fs';
import { z } from 'zod';
import { getJapanDate } from '../../src/domain/dates/japanTime';
import { parseHolidayFile } from '../../src/domain/holidays/parseHolidayFile';
import { buildHolidayFile, holidayTableSchema } from './buildHolidayFile';

const TABLE_PATH = 'dev/scripts/holidayTable.json';
/** Vite serves this directory at the preview's root. */
const OUTPUT_PATH = 'dev/public/holidays.json';

function writeHolidayFile(): void {
  const today = getJapanDate(new Date());
  // TextDecoder drops a byte order mark.
  const tableJson = new TextDecoder().decode(readFileSync(TABLE_PATH));
  const table = holidayTableSchema.parse(JSON.parse(tableJson));
  const json = `${JSON.stringify(buildHolidayFile(table, today), null, 2)}\n`;
  // The app's own check, so that no file is written that the app would reject.
  const { holidays, startDate, endDate } = parseHolidayFile(json, today);
  writeFileSync(OUTPUT_PATH, json);
  console.log(
    `Wrote ${holidays.length} holidays from ${startDate} through ${endDate} to ${OUTPUT_PATH}`,
  );
}

try {
  writeHolidayFile();
} catch (error) {
  const cause =
    error instanceof z.ZodError ? z.prettifyError(error) : String(error);
  console.error(`${TABLE_PATH}: ${cause}`);
  process.exitCode = 1;
}
