import { z } from 'zod';
import { isoDateSchema, type IsoDate } from '../dates/isoDate';
import { getJapanDate } from '../dates/japanTime';
import { createTextSchema, MAX_NAME_LENGTH } from '../text';
import { taxProfileSchema } from './taxProfile';

const pastProfileSchema = taxProfileSchema.extend({
  validUntil: isoDateSchema,
});

export type PastProfile = z.infer<typeof pastProfileSchema>;

export function isInDateOrder(history: PastProfile[]): boolean {
  return history.every(
    (entry, index) => (history[index - 1]?.validUntil ?? '') < entry.validUntil,
  );
}

/** The profile fields hold the latest values, which may take effect in the future. */
export const companySchema = taxProfileSchema.extend({
  id: z.string().min(1),
  name: createTextSchema(MAX_NAME_LENGTH).min(1),
  createdAt: z.iso.datetime(),
  incorporatedOn: isoDateSchema.nullable(),
  invoiceRegistrationNumber: z
    .string()
    .regex(/^T\d{13}$/)
    .nullable(),
  /** The earlier profiles, oldest first. */
  profileHistory: z.array(pastProfileSchema).refine(isInDateOrder),
  /** The last day on which the user confirmed the consumption tax settings. */
  consumptionConfirmedOn: isoDateSchema,
});

export type Company = z.infer<typeof companySchema>;

/** The date in Japan on which the company was added to the app. */
export function getSetupDate(company: Company): IsoDate {
  return getJapanDate(company.createdAt);
}
