import type { Procedure, ProcedureOfType } from './procedure';

export type Hire = ProcedureOfType<'hire'>;

/** The options with which a director's hire is stored. */
export const DIRECTOR_OPTIONS = {
  hasSocialInsurance: true,
  hasEmploymentInsurance: false,
  isFirstEmployee: false,
};

/** An employee with the hours for social insurance also has those for employment insurance. */
export function isDirectorHire(procedure: Procedure): boolean {
  return (
    procedure.type === 'hire' &&
    procedure.hasSocialInsurance &&
    !procedure.hasEmploymentInsurance &&
    !procedure.isFirstEmployee
  );
}

export function isEmployeeHire(procedure: Procedure): procedure is Hire {
  return procedure.type === 'hire' && !isDirectorHire(procedure);
}

export function listFirstHires(procedures: Procedure[]): Hire[] {
  return procedures.filter(isEmployeeHire).filter(hire => hire.isFirstEmployee);
}
