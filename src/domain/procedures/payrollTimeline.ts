import type { Company } from '../company/company';
import {
  getPayrollChanges,
  getPayrollScope,
  type PayrollScope,
} from '../company/payroll';
import { applyProfileChanges, getProfileAt } from '../company/profileHistory';
import { taxProfileSchema } from '../company/taxProfile';
import { addDays, type IsoDate } from '../dates/isoDate';
import { isEmployeeHire } from './hires';
import type { Procedure } from './procedure';

/** The days on which "Who is paid?" gets another answer. */
export interface ScopeChange {
  startDate: IsoDate;
  /** Null if the change has no end. */
  endDate: IsoDate | null;
  previousScope: PayrollScope;
  scope: PayrollScope;
}

/** An edit is the removal of the saved procedure and the addition of its new version. */
export interface ProcedureReplacement {
  removed: Procedure[];
  added: Procedure[];
  retained: Procedure[];
}

export interface PayrollEffects {
  scopeChanges: ScopeChange[];
  /** The retained hires before which the company no longer has an employee. */
  firstHireIds: string[];
}

export function getScopeAt(company: Company, date: IsoDate): PayrollScope {
  return getPayrollScope(getProfileAt(company, date));
}

/** The first day of the scope that `procedure` implies, or null if it implies none. */
function getScopeStart(procedure: Procedure): IsoDate | null {
  switch (procedure.type) {
    case 'hire':
    case 'payroll_start':
      return procedure.date;
    case 'separation':
      // The employee is still employed on the separation date.
      return procedure.isLastEmployee ? addDays(procedure.date, 1) : null;
    default:
      return null;
  }
}

/** `procedure` must have a scope start. */
function getScopeAfter(
  procedure: Procedure,
  scope: PayrollScope,
): PayrollScope {
  const endedScope = procedure.type === 'separation' ? 'employees' : 'nobody';
  if (isEmployeeHire(procedure)) {
    return 'employees';
  }
  return scope === endedScope ? 'directors' : scope;
}

/** Groups by scope start. A separation precedes the others, since it happened the day before. */
function groupByScopeStart(procedures: Procedure[]): Map<IsoDate, Procedure[]> {
  const groups = new Map<IsoDate, Procedure[]>();
  for (const procedure of procedures) {
    const date = getScopeStart(procedure);
    if (date !== null) {
      const group = groups.get(date) ?? [];
      groups.set(
        date,
        procedure.type === 'separation'
          ? [procedure, ...group]
          : [...group, procedure],
      );
    }
  }
  return groups;
}

function listProfileStarts(company: Company): IsoDate[] {
  return company.profileHistory.map(({ validUntil }) => addDays(validUntil, 1));
}

/** Ends the open change unless `change` continues it, and starts `change` if it alters the scope. */
function appendScopeChange(changes: ScopeChange[], change: ScopeChange): void {
  const lastChange = changes.at(-1);
  if (lastChange?.endDate === null) {
    if (
      lastChange.scope === change.scope &&
      lastChange.previousScope === change.previousScope
    ) {
      return;
    }
    lastChange.endDate = addDays(change.startDate, -1);
  }
  if (change.scope !== change.previousScope) {
    changes.push(change);
  }
}

/**
 * Replays the company's payroll history with `replacement` applied, and returns the differences.
 *
 * A stored scope change belongs to a removed procedure if it starts on that procedure's day and
 * goes in its direction; it is then dropped. Every other stored change is kept. A retained
 * procedure takes effect only on a day on which the replay differs from the stored history.
 */
export function getPayrollEffects(
  company: Company,
  { removed, added, retained }: ProcedureReplacement,
): PayrollEffects {
  const removedByDate = groupByScopeStart(removed);
  const proceduresByDate = groupByScopeStart([...added, ...retained]);
  const dates = new Set([
    ...listProfileStarts(company),
    ...removedByDate.keys(),
    ...proceduresByDate.keys(),
  ]);
  const scopeChanges: ScopeChange[] = [];
  const firstHireIds: string[] = [];
  let scope = getPayrollScope(company.profileHistory[0] ?? company);
  let storedScopeBefore = scope;

  for (const date of [...dates].sort()) {
    const hadEmployees = scope === 'employees';
    const storedScope = getScopeAt(company, date);
    const isRemovedChange = removedByDate
      .get(date)
      ?.some(
        procedure =>
          getScopeAfter(procedure, storedScopeBefore) === storedScope,
      );
    if (storedScope !== storedScopeBefore && !isRemovedChange) {
      scope = storedScope;
    }
    for (const procedure of proceduresByDate.get(date) ?? []) {
      if (added.includes(procedure)) {
        scope = getScopeAfter(procedure, scope);
      } else if (scope !== storedScope) {
        const hasEmployees = hadEmployees || scope === 'employees';
        if (isEmployeeHire(procedure) && !hasEmployees) {
          firstHireIds.push(procedure.id);
        }
        scope = getScopeAfter(procedure, scope);
      }
    }
    appendScopeChange(scopeChanges, {
      startDate: date,
      endDate: null,
      previousScope: storedScope,
      scope,
    });
    storedScopeBefore = storedScope;
  }
  return { scopeChanges, firstHireIds };
}

function applyScopeChange(
  company: Company,
  { startDate, endDate, previousScope, scope }: ScopeChange,
): Company {
  const profileChanges = getPayrollChanges(previousScope, scope);
  if (scope === 'nobody') {
    // The start of pay turned withholding on; the answer from before it applies again.
    const { hasWithholding } = getProfileAt(company, addDays(startDate, -1));
    profileChanges.hasWithholding = hasWithholding;
  }
  const changed = applyProfileChanges(company, profileChanges, startDate);
  if (endDate === null) {
    return changed;
  }
  // `applyProfileChanges` has no end date, so each later profile is written back.
  const laterStarts = listProfileStarts(company).filter(date => date > endDate);
  return [addDays(endDate, 1), ...laterStarts].reduce(
    (result, date) =>
      applyProfileChanges(
        result,
        taxProfileSchema.parse(getProfileAt(company, date)),
        date,
      ),
    changed,
  );
}

export function applyScopeChanges(
  company: Company,
  changes: ScopeChange[],
): Company {
  return changes.reduce(applyScopeChange, company);
}
