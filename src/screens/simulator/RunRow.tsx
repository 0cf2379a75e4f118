import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Fill, Row } from '../../components/Row';
import { joinLabel, Touchable } from '../../components/Touchable';
import { getJapanDate } from '../../domain/dates/japanTime';
import type { SimulationRun } from '../../domain/simulator/simulationRun';
import { useAppState } from '../../hooks/useAppStore';
import { formatDate } from '../../i18n/dateText';
import { formatPayableTotal, formatRunYear } from '../../i18n/simulatorText';
import { formatBriefAmount } from '../../i18n/yenText';
import { findCompanyData } from '../../store/appData';

interface RunRowProps {
  run: SimulationRun;
  style?: StyleProp<ViewStyle>;
  onOpenRun: (runId: string) => void;
}

export function RunRow({ run, style, onOpenRun }: RunRowProps) {
  const { t } = useTranslation();
  const isCompanyDeleted = useAppState(
    state => !findCompanyData(state.data, run.companyId),
  );
  const title = formatRunYear(t, run);
  const total = formatPayableTotal(t, run.results);
  const subtitle = [
    formatDate(t, getJapanDate(run.runAt), 'numeric'),
    `${t('simulator.amounts.taxableIncome.shortLabel')} ${formatBriefAmount(t, run.taxableIncome)}`,
    ...(isCompanyDeleted ? [t('simulator.history.deletedCompany')] : []),
  ].join(t('formats.separator'));
  return (
    <Touchable
      label={joinLabel(title, total, subtitle)}
      onPress={() => onOpenRun(run.id)}
      style={[styles.row, style]}
    >
      <Fill>
        <Row isWrapping style={styles.heading}>
          <AppText size="row" isBold>
            {title}
          </AppText>
          <AppText size="row" color="primary" isBold>
            {total}
          </AppText>
        </Row>
        <AppText size="secondary" color="textSecondary">
          {subtitle}
        </AppText>
      </Fill>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
  },
  heading: { justifyContent: 'space-between' },
});
