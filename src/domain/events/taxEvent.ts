import { z } from 'zod';
import { isoDateSchema } from '../dates/isoDate';
import { PERIOD_PATTERN } from '../dates/period';
import { CATEGORIES, RULE_KEYS } from '../rules/ruleKeys';
import { createTextSchema } from '../text';

export const MAX_MEMO_LENGTH = 500;

export const REMINDER_OFFSETS = [30, 14, 7, 3, 1] as const;

export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];

export const reminderOffsetsSchema = z.array(z.literal(REMINDER_OFFSETS));

export const taxEventSchema = z.object({
  id: z.string().min(1),
  companyId: z.string(),
  /** Null for a procedure's event whose date is outside every existing fiscal year. */
  fiscalYearId: z.string().nullable(),
  procedureId: z.string().nullable(),
  ruleKey: z.enum(RULE_KEYS),
  category: z.enum(CATEGORIES),
  period: z.string().regex(PERIOD_PATTERN),
  originalDue: isoDateSchema,
  due: isoDateSchema,
  isBackfilled: z.boolean(),
  status: z.enum(['open', 'done']),
  doneAt: z.iso.datetime().nullable(),
  memo: createTextSchema(MAX_MEMO_LENGTH),
  /** Indexes into the rule's checklist. */
  completedSteps: z.array(z.int().nonnegative()),
  /** Null follows `Settings.reminderOffsets`. */
  reminderOffsets: reminderOffsetsSchema.nullable(),
});

export type TaxEvent = z.infer<typeof taxEventSchema>;
