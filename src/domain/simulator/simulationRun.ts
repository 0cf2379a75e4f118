import { z } from 'zod';
import { isoDateSchema } from '../dates/isoDate';
import { estimateInputSchema, taxEstimateSchema } from './taxEstimate';

/** All runs share one storage record. At under 3 KB a run, this keeps them below 300 KB. */
export const MAX_RUN_COUNT = 100;

export const simulationRunSchema = estimateInputSchema.required().extend({
  id: z.string().min(1),
  /** The company may have been deleted since. */
  companyId: z.string(),
  runAt: z.iso.datetime(),
  fiscalYearEnd: isoDateSchema,
  /** A copy, so that the run reads the same after a rate change. */
  results: taxEstimateSchema,
});

export type SimulationRun = z.infer<typeof simulationRunSchema>;
