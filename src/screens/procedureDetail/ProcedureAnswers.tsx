import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { listQuestions } from '../../components/procedures/procedureForms';
import { Fill, Row } from '../../components/Row';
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
          <Row key={field} gap={16} style={styles.answer}>
            <Fill>
              <AppText color="textSecondary">
                {t(`procedures.questions.${textKey}.label`)}
              </AppText>
            </Fill>
            <AppText>{t(options[field] ? 'common.yes' : 'common.no')}</AppText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ answer: { paddingVertical: 10 } });
