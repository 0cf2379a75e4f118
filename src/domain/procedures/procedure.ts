import { z } from 'zod';
import { isoDateSchema } from '../dates/isoDate';
import { CATEGORIES } from '../rules/ruleKeys';
import { createTextSchema, MAX_NAME_LENGTH } from '../text';

export const THRESHOLD_AGES = [40, 65, 70, 75] as const;

function defineProcedure<Type extends string, Options extends z.ZodRawShape>(
  type: Type,
  options: Options,
) {
  return z.object({
    id: z.string().min(1),
    type: z.literal(type),
    date: isoDateSchema,
    /** Empty if the user gave none. */
    personName: createTextSchema(MAX_NAME_LENGTH),
    ...options,
  });
}

export const procedureSchema = z.discriminatedUnion('type', [
  defineProcedure('hire', {
    hasSocialInsurance: z.boolean(),
    hasDependants: z.boolean(),
    hasEmploymentInsurance: z.boolean(),
    isFirstEmployee: z.boolean(),
  }),
  defineProcedure('separation', {
    hasSocialInsurance: z.boolean(),
    hasEmploymentInsurance: z.boolean(),
    hasResidentTax: z.boolean(),
    isLastEmployee: z.boolean(),
  }),
  defineProcedure('payroll_start', {}),
  defineProcedure('bonus', { isPaid: z.boolean() }),
  defineProcedure('remuneration_change', {}),
  defineProcedure('dependant_change', {}),
  defineProcedure('maternity_leave', { endDate: isoDateSchema }),
  defineProcedure('childcare_leave', {
    endDate: isoDateSchema,
    hasEmploymentInsurance: z.boolean(),
  }),
  defineProcedure('age_threshold', { age: z.literal(THRESHOLD_AGES) }),
  defineProcedure('office_change', {
    hasSocialInsurance: z.boolean(),
    hasLabourInsurance: z.boolean(),
    hasEmploymentInsurance: z.boolean(),
  }),
  defineProcedure('work_injury', { requiresImmediateReport: z.boolean() }),
  defineProcedure('custom', {
    title: createTextSchema(MAX_NAME_LENGTH).min(1),
    category: z.enum(CATEGORIES),
  }),
]);

/** A dated fact that the user records and that generates events. */
export type Procedure = z.infer<typeof procedureSchema>;

export type ProcedureType = Procedure['type'];

export type ProcedureOfType<Type extends ProcedureType> = Extract<
  Procedure,
  { type: Type }
>;
