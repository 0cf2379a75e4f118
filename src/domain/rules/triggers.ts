import type { IsoDate } from '../dates/isoDate';
import type {
  Procedure,
  ProcedureOfType,
  ProcedureType,
} from '../procedures/procedure';
import type { ProcedureTrigger } from './deadlineRule';

/** A trigger reads only the procedure's own options, so a company edit cannot remove its event. */
export function createTrigger<Type extends ProcedureType>(
  type: Type,
  rule: {
    when?: (procedure: ProcedureOfType<Type>) => boolean;
    due: (procedure: ProcedureOfType<Type>) => IsoDate;
  },
): ProcedureTrigger {
  const hasType = (procedure: Procedure): procedure is ProcedureOfType<Type> =>
    procedure.type === type;
  return procedure =>
    hasType(procedure) && (!rule.when || rule.when(procedure))
      ? rule.due(procedure)
      : null;
}
