import { useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { CompanyData } from '../../domain/company/companyData';
import { compareEvents } from '../../domain/events/deadline';
import { generateProcedureDeadlines } from '../../domain/events/generateDeadlines';
import type {
  Procedure,
  ProcedureType,
} from '../../domain/procedures/procedure';
import {
  createEmptyDraft,
  createProcedureDraft,
  parseProcedureDraft,
  type ProcedureDraft,
  type ProcedureDraftErrors,
} from '../../domain/procedures/procedureDraft';
import {
  contradictsFirstHire,
  hasRecentEmployees,
} from '../../domain/procedures/procedureOptions';
import {
  getRecordsWithout,
  hasProfileMismatch,
  planSave,
} from '../../domain/procedures/procedurePlan';
import { useAppState, useToday } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { createId } from '../../store/createId';

export type ProcedureForm = ReturnType<typeof useProcedureForm>;

/** `saved` is undefined for a new procedure. */
export function useProcedureForm(
  companyData: CompanyData,
  type: ProcedureType,
  saved: Procedure | undefined,
) {
  const { clock } = useServices();
  const today = useToday();
  const holidays = useAppState(state => state.holidays);
  const [id] = useState(() => saved?.id ?? createId(clock));
  const otherRecords = useMemo(
    () => getRecordsWithout(companyData, id),
    [companyData, id],
  );
  const [initialDraft] = useState(() =>
    saved
      ? createProcedureDraft(otherRecords, saved)
      : createEmptyDraft(id, type),
  );
  const [draft, setDraft] = useState(initialDraft);
  // A profile change that the user declined when recording stays declined.
  const [wasDeclined] = useState(
    () => saved !== undefined && hasProfileMismatch(companyData, saved),
  );
  const [updatesProfile, setUpdatesProfile] = useState(!wasDeclined);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { options, errors, procedure, preview } = parseProcedureDraft(
    otherRecords,
    draft,
    initialDraft,
    today,
  );
  const plan = preview && planSave(companyData, preview);
  const deadlines = (plan?.added ?? [])
    .flatMap(added => generateProcedureDeadlines(added, holidays))
    .sort(compareEvents);

  return {
    draft,
    options,
    /** Null while a date has an error. */
    plan,
    deadlines,
    updatesProfile,
    setUpdatesProfile,
    hasEmployees: hasRecentEmployees(otherRecords.company, draft.date ?? today),
    isFirstHireContradicted:
      preview?.type === 'hire' &&
      preview.isFirstEmployee &&
      contradictsFirstHire(otherRecords, preview.date),
    isDirty: !shallow(draft, initialDraft) || updatesProfile === wasDeclined,
    updateDraft: (changes: Partial<ProcedureDraft>) =>
      setDraft(current => ({ ...current, ...changes })),
    /** Returns the procedure if it is valid. Otherwise shows every error and returns null. */
    validateForm: (): Procedure | null => {
      setIsSubmitted(true);
      return procedure;
    },
    /** A missing value is an error only after a submit. */
    getError: <Field extends keyof ProcedureDraftErrors>(field: Field) =>
      errors[field] === 'required' && !isSubmitted ? null : errors[field],
  };
}
