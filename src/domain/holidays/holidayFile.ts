import { z } from 'zod';
import { isoDateSchema } from '../dates/isoDate';

export const holidaySchema = z.object({
  date: isoDateSchema,
  name: z.object({ ja: z.string().min(1), en: z.string().min(1) }),
});

export type Holiday = z.infer<typeof holidaySchema>;

/** A published holiday table. It replaces the bundled one from `startDate` through `endDate`. */
export const holidayFileSchema = z.object({
  formatVersion: z.literal(1),
  publishedOn: isoDateSchema,
  startDate: isoDateSchema,
  endDate: isoDateSchema,
  holidays: z.array(holidaySchema),
});

export type HolidayFile = z.infer<typeof holidayFileSchema>;
