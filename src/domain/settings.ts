import { z } from 'zod';
import { REMINDER_OFFSETS, reminderOffsetsSchema } from './events/taxEvent';
import { LANGUAGES } from './language';

export const settingsSchema = z.object({
  reminderOffsets: reminderOffsetsSchema,
  notifyHour: z.int().min(0).max(23),
  calendarSync: z.boolean(),
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable(),
  passesCompanyToInvoiceApp: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  reminderOffsets: [...REMINDER_OFFSETS],
  notifyHour: 9,
  calendarSync: false,
  language: null,
  passesCompanyToInvoiceApp: true,
};
