import { useState } from 'react';
import type { Company } from '../../domain/company/company';
import {
  parseRegistrationNumber,
  type RegistrationNumberError,
} from '../../domain/invoice/registrationNumber';
import { useSubmitAction } from '../../hooks/useRunAction';
import { setRegistrationNumber } from '../../store/actions/invoiceActions';

export function useRegistrationNumberForm(
  company: Company,
  onSaved: () => void,
) {
  const savedText = company.invoiceRegistrationNumber ?? '';
  const [draft, setDraft] = useState<string | null>(null);
  const [error, setError] = useState<RegistrationNumberError | null>(null);
  const { submitAction, isSubmitting } = useSubmitAction();
  const text = draft ?? savedText;

  function resetForm() {
    setDraft(null);
    setError(null);
  }

  return {
    text,
    error,
    isDirty: text !== savedText,
    isSubmitting,
    resetForm,
    setText(nextText: string) {
      setDraft(nextText);
      setError(null);
    },
    saveForm() {
      const result = parseRegistrationNumber(text);
      setError(result.error);
      if (result.error === null) {
        submitAction(async store => {
          await setRegistrationNumber(store, company.id, result.value);
          resetForm();
          onSaved();
        });
      }
    },
  };
}
