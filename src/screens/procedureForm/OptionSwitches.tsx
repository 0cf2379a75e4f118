import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclosure } from '../../components/Disclosure';
import { SwitchField } from '../../components/forms/SwitchField';
import { Notice } from '../../components/Notice';
import {
  listQuestions,
  type Question,
} from '../../components/procedures/procedureForms';
import { DIRECTOR_OPTIONS } from '../../domain/procedures/hires';
import type { ProcedureForm } from './useProcedureForm';

/**
 * The yes-or-no questions. Those about employees are folded, not dropped, at a company without
 * any: its last employee may have left before the company was added to the app.
 */
export function OptionSwitches({ form }: { form: ProcedureForm }) {
  const { t } = useTranslation();
  const { draft, options, hasEmployees } = form;
  const questions = listQuestions(draft.type, options).filter(
    ({ field }) => !(draft.isDirector && field in DIRECTOR_OPTIONS),
  );
  const [isExpanded, setIsExpanded] = useState(() =>
    questions.some(
      ({ field, needsEmployees }) => needsEmployees && draft[field],
    ),
  );
  const foldedQuestions = questions.filter(
    ({ needsEmployees }) => needsEmployees && !hasEmployees,
  );

  function renderSwitch({ field, textKey }: Question) {
    return (
      <SwitchField
        key={field}
        label={t(`procedures.questions.${textKey}.label`)}
        help={t(`procedures.questions.${textKey}.help`)}
        value={options[field]}
        onChange={value => form.updateDraft({ [field]: value })}
      />
    );
  }

  return (
    <>
      {draft.type === 'hire' && (
        <SwitchField
          label={t('procedures.form.isDirector.label')}
          help={t('procedures.form.isDirector.help')}
          value={draft.isDirector}
          onChange={isDirector => form.updateDraft({ isDirector })}
        />
      )}
      {questions
        .filter(question => !foldedQuestions.includes(question))
        .map(renderSwitch)}
      {form.isFirstHireContradicted && (
        <Notice message={t('procedures.form.hadEmployees')} />
      )}
      {foldedQuestions.length > 0 && (
        <Disclosure
          title={t('procedures.form.employeeQuestions.title')}
          hint={t('procedures.form.employeeQuestions.hint')}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
      {isExpanded && foldedQuestions.map(renderSwitch)}
    </>
  );
}
