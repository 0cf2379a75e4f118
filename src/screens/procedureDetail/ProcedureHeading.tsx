import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { PROCEDURE_FORMS } from '../../components/procedures/procedureForms';
import { ProgressBar } from '../../components/ProgressBar';
import { Fill, Row } from '../../components/Row';
import { GUTTER } from '../../constants/theme';
import { getProgress } from '../../domain/events/eventQueries';
import type { ProcedureSummary } from '../../domain/procedures/procedureSummary';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatDate } from '../../i18n/dateText';
import { getProcedureTitle } from '../../i18n/procedureText';

export function ProcedureHeading({
  procedure,
  events,
  companyName,
}: ProcedureSummary & { companyName: string }) {
  const { t } = useTranslation();
  const progress = getProgress(events);
  const progressText = t('procedures.progress', { ...progress });
  return (
    <View style={useStyles().heading}>
      <Row gap={12}>
        <IconTile name={PROCEDURE_FORMS[procedure.type].icon} />
        <Fill>
          <AppText role="heading" size="title" isBold>
            {getProcedureTitle(t, procedure)}
          </AppText>
          <AppText size="secondary" color="textSecondary">
            {formatDate(t, procedure.date, 'long') +
              t('formats.separator') +
              companyName}
          </AppText>
        </Fill>
      </Row>
      {events.length > 0 && (
        <Row gap={12}>
          <Fill>
            <ProgressBar label={progressText} trackColor="tint" {...progress} />
          </Fill>
          <AppText size="secondary" isBold>
            {progressText}
          </AppText>
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  heading: {
    gap: 12,
    padding: GUTTER,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
