import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { listQuestions } from '../../components/procedures/procedureForms';
import { Section } from '../../components/SectionTitle';
import type { Procedure } from '../../domain/procedures/procedure';
import type { ProcedureOptions } from '../../domain/procedures/procedureOptions';
import { formatDate } from '../../i18n/dateText';

export function ProcedureAnswers({ procedure }: { procedure: Procedure }) {
  const { t } = useTranslation();
  const options: Procedure & Partial<ProcedureOptions> = procedure;
  return (
    <Section icon="text-box-outline" title={t('procedures.detail.answers')}>
      <Card isDivided>
        <DetailRow label={t(`procedures.types.${procedure.type}.dateLabel`)}>
          {formatDate(t, procedure.date, 'mediumWithYear')}
        </DetailRow>
        {'endDate' in procedure && (
          <DetailRow label={t('procedures.form.endDate.label')}>
            {formatDate(t, procedure.endDate, 'mediumWithYear')}
          </DetailRow>
        )}
        {procedure.type === 'age_threshold' && (
          <DetailRow label={t('procedures.form.age.label')}>
            {t('procedures.form.age.option', { age: procedure.age })}
          </DetailRow>
        )}
        {procedure.type === 'custom' && (
          <DetailRow label={t('procedures.form.category')}>
            {t(`event.categories.${procedure.category}`)}
          </DetailRow>
        )}
        {listQuestions(procedure.type, options).map(({ field, textKey }) => (
          <DetailRow
            key={field}
            label={t(`procedures.questions.${textKey}.label`)}
          >
            {t(options[field] ? 'common.yes' : 'common.no')}
          </DetailRow>
        ))}
      </Card>
    </Section>
  );
}
