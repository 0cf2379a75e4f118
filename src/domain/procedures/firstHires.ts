import type { Company } from '../company/company';
import { addDays } from '../dates/isoDate';
import { isEmployeeHire, listFirstHires, type Hire } from './hires';
import { getScopeAt, type ProcedureReplacement } from './payrollTimeline';
import type { Procedure } from './procedure';
import { isFirstHire } from './procedureOptions';

/**
 * The retained first hires that an added first hire precedes, with employees on every day between.
 * `company` must include the profile change.
 */
export function listDemotedHires(
  company: Company,
  { added, retained }: ProcedureReplacement,
): Hire[] {
  const [addedHire] = listFirstHires(added);
  if (!addedHire) {
    return [];
  }
  const hasLastSeparationBefore = ({ date }: Hire) =>
    retained.some(
      other =>
        other.type === 'separation' &&
        other.isLastEmployee &&
        other.date >= addedHire.date &&
        other.date < date,
    );
  // Only a first hire with employment insurance generates `employment_office_registration`.
  const losesFiling = (hire: Hire) =>
    hire.hasEmploymentInsurance && !addedHire.hasEmploymentInsurance;
  return listFirstHires(retained).filter(
    hire =>
      hire.date > addedHire.date &&
      getScopeAt(company, addDays(hire.date, -1)) === 'employees' &&
      !hasLastSeparationBefore(hire) &&
      !losesFiling(hire),
  );
}

/**
 * The retained hires that only a removed first hire preceded. It covers a profile that got its
 * employees from the company form, which the removal leaves unchanged.
 */
export function listSucceedingHires(
  company: Company,
  { removed, added, retained }: ProcedureReplacement,
): Hire[] {
  const removedHires = listFirstHires(removed);
  if (removedHires.length === 0) {
    return [];
  }
  return retained.filter(isEmployeeHire).filter(hire => {
    const others = retained.filter(other => other !== hire);
    const isFirstBeside = (procedures: Procedure[]) =>
      isFirstHire(
        { company, procedures: [...others, ...procedures] },
        hire.date,
      );
    return !isFirstBeside(removedHires) && isFirstBeside(added);
  });
}
