import { z } from 'zod';
import { isoDateSchema, type DateRange, type IsoDate } from '../dates/isoDate';

export const fiscalYearSchema = z.object({
  id: z.string().min(1),
  companyId: z.string(),
  startDate: isoDateSchema,
  endDate: isoDateSchema,
  generatedAt: z.iso.datetime(),
  rulesVersion: z.string(),
  holidaysVersion: z.string(),
});

export type FiscalYear = z.infer<typeof fiscalYearSchema>;

/** Returns the year that contains `date`, or the nearest one if none does. */
export function getNearestYear<Year extends DateRange>(
  years: Year[],
  date: IsoDate,
): Year {
  const year = years.find(({ endDate }) => date <= endDate) ?? years.at(-1);
  if (!year) {
    throw new Error(`No fiscal year for date=${date}: years is empty`);
  }
  return year;
}
