import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/forms/Chip';
import { DateField } from '../../components/forms/DateField';
import { Field } from '../../components/forms/Field';
import { SegmentedField } from '../../components/forms/SegmentedControl';
import { TextField } from '../../components/forms/TextField';
import { PROCEDURE_FORMS } from '../../components/procedures/procedureForms';
import { Row } from '../../components/Row';
import { MAX_YEARS_AWAY } from '../../domain/dates/dateLimit';
import { THRESHOLD_AGES } from '../../domain/procedures/procedure';
import { hasEndDate } from '../../domain/procedures/procedureDraft';
import { CATEGORIES } from '../../domain/rules/ruleKeys';
import { MAX_NAME_LENGTH } from '../../domain/text';
import { OptionSwitches } from './OptionSwitches';
import type { ProcedureForm } from './useProcedureForm';

interface FormProps {
  form: ProcedureForm;
}

function NameField({
  form,
  field,
}: FormProps & { field: 'personName' | 'title' }) {
  const { t } = useTranslation();
  const error = form.getError(field);
  const errorTexts = {
    required: t('procedures.form.errors.titleRequired'),
    tooLong: t('common.tooLong', { max: MAX_NAME_LENGTH }),
  };
  return (
    <TextField
      label={t(`procedures.form.${field}.label`)}
      placeholder={t(`procedures.form.${field}.placeholder`)}
      help={t(`procedures.form.${field}.help`)}
      error={error && errorTexts[error]}
      characterLimit={MAX_NAME_LENGTH}
      value={form.draft[field]}
      onChangeText={text => form.updateDraft({ [field]: text })}
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}

function CategoryField({ form }: FormProps) {
  const { t } = useTranslation();
  const label = t('procedures.form.category');
  return (
    <Field label={label}>
      <Row isWrapping role="radiogroup" aria-label={label}>
        {CATEGORIES.map(category => (
          <Chip
            key={category}
            role="radio"
            label={t(`event.categories.${category}`)}
            dotColor={category}
            isSelected={category === form.draft.category}
            onPress={() => form.updateDraft({ category })}
          />
        ))}
      </Row>
    </Field>
  );
}

export function ProcedureFields({ form }: FormProps) {
  const { t } = useTranslation();
  const { draft, updateDraft } = form;
  const { type } = draft;

  function getDateErrorText(field: 'date' | 'endDate') {
    const error = form.getError(field);
    return (
      error && t(`procedures.form.errors.${error}`, { years: MAX_YEARS_AWAY })
    );
  }

  return (
    <>
      {PROCEDURE_FORMS[type].hasPerson && (
        <NameField form={form} field="personName" />
      )}
      {type === 'custom' && <NameField form={form} field="title" />}
      {type === 'age_threshold' && (
        <SegmentedField
          label={t('procedures.form.age.label')}
          help={t('procedures.form.age.help')}
          options={THRESHOLD_AGES}
          getOptionLabel={age => t('procedures.form.age.option', { age })}
          value={draft.age}
          onChange={age => updateDraft({ age })}
        />
      )}
      <DateField
        label={t(`procedures.types.${type}.dateLabel`)}
        help={t(`procedures.types.${type}.dateHelp`)}
        error={getDateErrorText('date')}
        value={draft.date}
        onChange={date => updateDraft({ date })}
      />
      {hasEndDate(type) && (
        <DateField
          label={t('procedures.form.endDate.label')}
          help={t('procedures.form.endDate.help')}
          error={getDateErrorText('endDate')}
          value={draft.endDate}
          initialDate={draft.date ?? undefined}
          onChange={endDate => updateDraft({ endDate })}
        />
      )}
      {type === 'custom' && <CategoryField form={form} />}
      <OptionSwitches form={form} />
    </>
  );
}
