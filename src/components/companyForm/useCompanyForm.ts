import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewInstance } from 'react-native';
import { shallow } from 'zustand/shallow';
import {
  parseCompanyDraft,
  type CompanyDraft,
  type CompanyDraftErrors,
} from '../../domain/company/companyDraft';
import type { CompanyInput } from '../../domain/company/companyEdit';
import { useToday } from '../../hooks/useAppStore';
import { useToast } from '../../hooks/useToast';

export type CompanyForm = ReturnType<typeof useCompanyForm>;

type ErrorField = keyof CompanyDraftErrors;

const MORE_SETTINGS_FIELDS: ErrorField[] = [
  'overtimeAgreementStartsOn',
  'incorporatedOn',
  'registrationNumberText',
];

export function useCompanyForm(initialValues: CompanyDraft) {
  const { t } = useTranslation();
  const today = useToday();
  const showToast = useToast();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [initialDraft] = useState(initialValues);
  const [draft, setDraft] = useState(initialDraft);
  const [checkedFields, setCheckedFields] = useState<ErrorField[]>([]);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isNewCompany, setIsNewCompany] = useState(false);
  const parsed = parseCompanyDraft(draft, initialDraft, today);
  const lacksIncorporationDate = isNewCompany && draft.incorporatedOn === null;
  const input = lacksIncorporationDate ? null : parsed.input;
  const errors = {
    ...parsed.errors,
    incorporatedOn: lacksIncorporationDate
      ? ('required' as const)
      : parsed.errors.incorporatedOn,
  };

  function updateDraft(changes: Partial<CompanyDraft>) {
    setDraft(current => ({ ...current, ...changes }));
  }

  /** Returns the input if it is valid. Otherwise shows the errors and returns null. */
  function validateForm(): CompanyInput | null {
    if (input === null) {
      setIsSubmitted(true);
      showToast({ tone: 'error', message: t('company.errors.summary') });
      if (
        errors.name ||
        errors.yearEndMonth ||
        (isNewCompany && errors.incorporatedOn)
      ) {
        scrollRef.current?.scrollTo({ y: 0 });
      } else if (
        errors.registrationNumberText ||
        errors.overtimeAgreementStartsOn
      ) {
        scrollRef.current?.scrollToEnd();
      }
      if (MORE_SETTINGS_FIELDS.some(field => errors[field])) {
        setIsExpanded(true);
      }
    }
    return input;
  }

  return {
    draft,
    isDirty: !shallow(draft, initialDraft),
    isExpanded,
    scrollRef,
    setIsExpanded,
    validateForm,
    updateDraft,
    /** False once the company has an incorporation date, which is then under "More settings". */
    asksIfNewCompany: initialDraft.incorporatedOn === null,
    isNewCompany,
    setIsNewCompany: (isOn: boolean) => {
      setIsNewCompany(isOn);
      if (!isOn) {
        updateDraft({ incorporatedOn: null });
      }
    },
    /** Shows the field's error from now on. A text field calls it on blur. */
    checkField: (field: ErrorField) =>
      setCheckedFields(fields => [...fields, field]),
    getError: <Field extends ErrorField>(field: Field) =>
      isSubmitted || checkedFields.includes(field) ? errors[field] : null,
  };
}
