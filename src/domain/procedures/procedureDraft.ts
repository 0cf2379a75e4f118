import { isWithinDateLimit } from '../dates/dateLimit';
import type { IsoDate } from '../dates/isoDate';
import type { Category } from '../rules/ruleKeys';
import { validateName, type NameError } from '../text';
import { DIRECTOR_OPTIONS, isDirectorHire } from './hires';
import {
  procedureSchema,
  type Procedure,
  type ProcedureOfType,
  type ProcedureType,
} from './procedure';
import {
  getDefaultOptions,
  OPTION_FIELDS,
  type ProcedureOptions,
} from './procedureOptions';
import type { ProcedureRecords } from './procedurePlan';

/** The procedure form's values. An option is absent until the user sets it, and follows the date meanwhile. */
export interface ProcedureDraft extends Partial<ProcedureOptions> {
  id: string;
  type: ProcedureType;
  date: IsoDate | null;
  endDate: IsoDate | null;
  personName: string;
  title: string;
  category: Category;
  age: ProcedureOfType<'age_threshold'>['age'];
  /** Overrides a hire's options with `DIRECTOR_OPTIONS`. */
  isDirector: boolean;
}

export function createEmptyDraft(
  id: string,
  type: ProcedureType,
): ProcedureDraft {
  return {
    id,
    type,
    date: null,
    endDate: null,
    personName: '',
    title: '',
    category: 'annual',
    age: 40,
    isDirector: false,
  };
}

/** A saved option that equals its default or that `isDirector` sets counts as unset. `records` must exclude `procedure`. */
export function createProcedureDraft(
  records: ProcedureRecords,
  procedure: Procedure,
): ProcedureDraft {
  const { id, type, date } = procedure;
  const isDirector = isDirectorHire(procedure);
  const draft: ProcedureDraft = {
    ...createEmptyDraft(id, type),
    ...procedure,
    isDirector,
  };
  const defaults = getDefaultOptions(records, type, date);
  for (const field of OPTION_FIELDS) {
    if (
      draft[field] === defaults[field] ||
      (isDirector && field in DIRECTOR_OPTIONS)
    ) {
      delete draft[field];
    }
  }
  return draft;
}

export function hasEndDate(type: ProcedureType): boolean {
  return type === 'maternity_leave' || type === 'childcare_leave';
}

export type DateError = 'required' | 'tooFar' | 'beforeStart';

export interface ProcedureDraftErrors {
  date: DateError | null;
  endDate: DateError | null;
  personName: NameError | null;
  title: NameError | null;
}

/** A saved date stays valid however old it grows. */
function validateDate(
  date: IsoDate | null,
  savedDate: IsoDate | null,
  today: IsoDate,
): DateError | null {
  if (date === null) {
    return 'required';
  }
  return date === savedDate || isWithinDateLimit(date, today) ? null : 'tooFar';
}

function validateDraft(
  draft: ProcedureDraft,
  initialDraft: ProcedureDraft,
  today: IsoDate,
): ProcedureDraftErrors {
  const { type, date, endDate } = draft;
  const endDateError =
    date !== null && endDate !== null && endDate < date
      ? 'beforeStart'
      : validateDate(endDate, initialDraft.endDate, today);
  return {
    date: validateDate(date, initialDraft.date, today),
    endDate: hasEndDate(type) ? endDateError : null,
    personName: validateName(draft.personName, { isRequired: false }),
    title: validateName(draft.title, { isRequired: type === 'custom' }),
  };
}

// Stands in for an invalid title in a preview. It is never shown or saved.
const PREVIEW_TITLE = '-';

export interface ParsedProcedureDraft {
  options: ProcedureOptions;
  errors: ProcedureDraftErrors;
  /** Null while any field has an error. */
  procedure: Procedure | null;
  /** The procedure without its texts, which determine no filing. Null while a date has an error. */
  preview: Procedure | null;
}

/** `initialDraft` is what the form opened with. `records` must exclude the procedure itself. */
export function parseProcedureDraft(
  records: ProcedureRecords,
  draft: ProcedureDraft,
  initialDraft: ProcedureDraft,
  today: IsoDate,
): ParsedProcedureDraft {
  const errors = validateDraft(draft, initialDraft, today);
  const values = {
    ...getDefaultOptions(records, draft.type, draft.date ?? today),
    ...draft,
    ...(draft.isDirector && DIRECTOR_OPTIONS),
  };
  const createProcedure = (personName: string, title: string) =>
    procedureSchema.parse({ ...values, personName, title });
  const hasValidDates = !errors.date && !errors.endDate;
  return {
    options: values,
    errors,
    preview: hasValidDates ? createProcedure('', PREVIEW_TITLE) : null,
    procedure:
      hasValidDates && !errors.personName && !errors.title
        ? createProcedure(draft.personName.trim(), draft.title.trim())
        : null,
  };
}
