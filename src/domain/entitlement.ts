import { z } from 'zod';

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.string(),
  verifiedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const PRO_FEATURES = [
  'companies',
  'reminders',
  'checklist',
  'export',
  'calendarSync',
  'widget',
  'simulator',
  'pastYears',
] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];

export const FREE_COMPANY_LIMIT = 1;
export const PRO_COMPANY_LIMIT = 5;
