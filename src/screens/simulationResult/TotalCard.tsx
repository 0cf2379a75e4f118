import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Dot } from '../../components/Dot';
import { Row } from '../../components/Row';
import type { ColorName } from '../../constants/theme';
import { listGroupShares } from '../../domain/simulator/estimateSummary';
import type { SimulationRun } from '../../domain/simulator/simulationRun';
import type { TaxGroup } from '../../domain/simulator/taxEstimate';
import { useColors } from '../../hooks/useTheme';
import { formatPayableTotal, formatRunYear } from '../../i18n/simulatorText';

const GROUP_COLORS: Record<TaxGroup, ColorName> = {
  corporate: 'corporate',
  local: 'withholding',
  consumption: 'consumption',
};

/** The total to pay, and each group's share of it. */
export function TotalCard({ run }: { run: SimulationRun }) {
  const { t } = useTranslation();
  const colors = useColors();
  const shares = listGroupShares(run.results);
  return (
    <Card>
      <View>
        <AppText size="secondary" color="textSecondary">
          {[t('simulator.result.total'), formatRunYear(t, run)].join(
            t('formats.separator'),
          )}
        </AppText>
        <AppText isCompact size="figure" isBold>
          {formatPayableTotal(t, run.results)}
        </AppText>
      </View>
      <Row aria-hidden gap={2} style={styles.bar}>
        {shares.map(({ group, percent }) => (
          <View
            key={group}
            style={[
              styles.segment,
              { flex: percent, backgroundColor: colors[GROUP_COLORS[group]] },
            ]}
          />
        ))}
      </Row>
      <Row gap={14} isWrapping>
        {shares.map(({ group, percent }) => (
          <Row key={group} gap={4}>
            <Dot color={GROUP_COLORS[group]} />
            <AppText size="secondary" color="textSecondary">
              {`${t(`simulator.groups.${group}.legend`)} ${percent || '<1'}%`}
            </AppText>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: 'hidden', borderRadius: 6 },
  segment: { height: 12, minWidth: 4 },
});
