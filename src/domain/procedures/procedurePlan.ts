import type { Company } from '../company/company';
import type { CompanyData } from '../company/companyData';
import {
  hasUserInput,
  regenerateEvents,
  type GenerationContext,
} from '../events/regenerateEvents';
import { listDemotedHires, listSucceedingHires } from './firstHires';
import { isEmployeeHire } from './hires';
import {
  applyScopeChanges,
  getPayrollEffects,
  getScopeAt,
  type ProcedureReplacement,
  type ScopeChange,
} from './payrollTimeline';
import type { Procedure } from './procedure';

export type ProcedureRecords = Pick<CompanyData, 'company' | 'procedures'>;

/** What saving or deleting a procedure does, with the profile change that matches it. */
export interface ProcedurePlan extends ProcedureReplacement {
  scopeChanges: ScopeChange[];
  /** The retained hires that become first hires with the profile change. */
  promotedHires: Procedure[];
  /** The retained first hires that the added hire precedes. */
  demotedHires: Procedure[];
}

/** The id of the start of pay that is recorded with a hire at a company that paid nobody. */
function getPayrollStartId(hireId: string): string {
  return `${hireId}-payroll`;
}

/** Splits off the procedure, and its start of pay while both have the same date. */
function splitProcedures(
  procedures: Procedure[],
  procedureId: string,
): Pick<ProcedureReplacement, 'removed' | 'retained'> {
  const saved = procedures.find(({ id }) => id === procedureId);
  const isRemoved = ({ id, date }: Procedure) =>
    id === procedureId ||
    (id === getPayrollStartId(procedureId) && date === saved?.date);
  return {
    removed: procedures.filter(isRemoved),
    retained: procedures.filter(procedure => !isRemoved(procedure)),
  };
}

function createPlan(
  company: Company,
  replacement: ProcedureReplacement,
): ProcedurePlan {
  const { scopeChanges, firstHireIds } = getPayrollEffects(
    company,
    replacement,
  );
  const changedCompany = applyScopeChanges(company, scopeChanges);
  const succeedingHires = listSucceedingHires(changedCompany, replacement);
  const promotedHires = replacement.retained
    .filter(isEmployeeHire)
    .filter(hire => !hire.isFirstEmployee)
    .filter(
      hire => firstHireIds.includes(hire.id) || succeedingHires.includes(hire),
    )
    .map(hire => ({ ...hire, isFirstEmployee: true }));
  const demotedHires = listDemotedHires(changedCompany, replacement).map(
    hire => ({ ...hire, isFirstEmployee: false }),
  );
  return { ...replacement, scopeChanges, promotedHires, demotedHires };
}

export function planDeletion(
  { company, procedures }: ProcedureRecords,
  procedureId: string,
): ProcedurePlan {
  return createPlan(company, {
    ...splitProcedures(procedures, procedureId),
    added: [],
  });
}

/** The records as they would be had the procedure never been saved. */
export function getRecordsWithout(
  records: ProcedureRecords,
  procedureId: string,
): ProcedureRecords {
  const { scopeChanges, retained } = planDeletion(records, procedureId);
  return {
    company: applyScopeChanges(records.company, scopeChanges),
    procedures: retained,
  };
}

/** A hire at a company that pays nobody is also its start of pay, which has filings of its own. */
function listImpliedProcedures(
  records: ProcedureRecords,
  { id: hireId, type, date }: Procedure,
): Procedure[] {
  if (type !== 'hire') {
    return [];
  }
  const id = getPayrollStartId(hireId);
  const { company, procedures } = getRecordsWithout(records, hireId);
  const isRecorded = procedures.some(
    other =>
      other.id === id || (other.type === 'payroll_start' && other.date >= date),
  );
  return getScopeAt(company, date) === 'nobody' && !isRecorded
    ? [{ id, type: 'payroll_start', date, personName: '' }]
    : [];
}

/** Adds `procedure`, or replaces the one with its id. */
export function planSave(
  records: ProcedureRecords,
  procedure: Procedure,
): ProcedurePlan {
  const { removed, retained } = splitProcedures(
    records.procedures,
    procedure.id,
  );
  const isDateUnchanged = removed.some(({ date }) => date === procedure.date);
  const impliedProcedures = isDateUnchanged
    ? removed.filter(({ id }) => id !== procedure.id)
    : listImpliedProcedures(records, procedure);
  const added = [procedure, ...impliedProcedures];
  return createPlan(records.company, { removed, added, retained });
}

/** Whether the profile lacks the change that a saved `procedure` implies. */
export function hasProfileMismatch(
  records: ProcedureRecords,
  procedure: Procedure,
): boolean {
  return planSave(records, procedure).scopeChanges.length > 0;
}

export interface PlanOptions {
  /** False leaves the company and the other procedures as they are. */
  updatesProfile: boolean;
}

/** An edit can make a hire's start of pay unnecessary. One that has a tick or memo stays. */
function listPreservedProcedures(
  { events, removedEvents }: CompanyData,
  { added, removed }: ProcedurePlan,
): Procedure[] {
  const isDeletion = added.length === 0;
  const eventsWithInput = [...events, ...removedEvents].filter(hasUserInput);
  return removed.filter(
    ({ id }) =>
      !isDeletion &&
      !added.some(procedure => procedure.id === id) &&
      eventsWithInput.some(event => event.procedureId === id),
  );
}

export function applyPlan(
  data: CompanyData,
  plan: ProcedurePlan,
  { updatesProfile }: PlanOptions,
  context: GenerationContext,
): CompanyData {
  const changedHires = updatesProfile
    ? [...plan.promotedHires, ...plan.demotedHires]
    : [];
  const retained = plan.retained.map(
    procedure =>
      changedHires.find(({ id }) => id === procedure.id) ?? procedure,
  );
  const company = updatesProfile
    ? applyScopeChanges(data.company, plan.scopeChanges)
    : data.company;
  const procedures = [
    ...retained,
    ...listPreservedProcedures(data, plan),
    ...plan.added,
  ];
  return regenerateEvents({ ...data, company, procedures }, context);
}
