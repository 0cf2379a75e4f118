import {
  procedureSchema,
  type Procedure,
} from '../../domain/procedures/procedure';
import {
  applyPlan,
  planDeletion,
  planSave,
  type PlanOptions,
} from '../../domain/procedures/procedurePlan';
import type { AppStore } from '../appStore';
import { updateCompanyData } from './updateCompanyData';

/**
 * Adds or replaces `procedure` and changes the profile to match, in one commit. The form creates
 * the id when it opens, so a repeated submit adds nothing.
 */
export function saveProcedure(
  store: AppStore,
  companyId: string,
  procedure: Procedure,
  options: PlanOptions,
): Promise<void> {
  return store.commit((data, context) =>
    updateCompanyData(data, companyId, companyData => {
      const plan = planSave(companyData, procedureSchema.parse(procedure));
      return applyPlan(companyData, plan, options, context);
    }),
  );
}

/** Deletes the procedure with its events and reverts its profile change. An unknown id changes nothing. */
export function deleteProcedure(
  store: AppStore,
  companyId: string,
  procedureId: string,
  options: PlanOptions,
): Promise<void> {
  return store.commit((data, context) =>
    updateCompanyData(data, companyId, companyData => {
      const plan = planDeletion(companyData, procedureId);
      return applyPlan(companyData, plan, options, context);
    }),
  );
}
