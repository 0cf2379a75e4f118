import { z } from 'zod';

export const simulationRunSchema = z.object({
  id: z.string().min(1),
  companyId: z.string(),
  runAt: z.iso.datetime(),
});

export type SimulationRun = z.infer<typeof simulationRunSchema>;
