import { useTranslation } from 'react-i18next';
import { DateField } from '../forms/DateField';
import { SwitchField } from '../forms/SwitchField';
import type { CompanyForm } from './useCompanyForm';

/** Asks for the incorporation date up front: without it, a new company gets deadlines from before it existed. */
export function NewCompanyFields({ form }: { form: CompanyForm }) {
  const { t } = useTranslation();
  const error = form.getError('incorporatedOn');
  const errorTexts = {
    required: t('company.newCompany.dateError'),
    tooLate: t('company.incorporatedOn.error'),
  };
  return (
    <>
      <SwitchField
        label={t('company.newCompany.label')}
        help={t('company.newCompany.help')}
        value={form.isNewCompany}
        onChange={form.setIsNewCompany}
      />
      {form.isNewCompany && (
        <DateField
          label={t('company.newCompany.dateLabel')}
          help={t('company.newCompany.dateHelp')}
          error={error && errorTexts[error]}
          value={form.draft.incorporatedOn}
          onChange={incorporatedOn => {
            form.updateDraft({ incorporatedOn });
            form.checkField('incorporatedOn');
          }}
        />
      )}
    </>
  );
}
