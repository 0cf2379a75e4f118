import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/SectionTitle';
import { getGroupTotal } from '../../domain/simulator/estimateSummary';
import type { SimulationRun } from '../../domain/simulator/simulationRun';
import {
  listGroupLines,
  type TaxGroup,
} from '../../domain/simulator/taxEstimate';
import { formatYen } from '../../i18n/yenText';
import { TaxLineRow } from './TaxLineRow';

function GroupTotal({ amount }: { amount: number }) {
  const { t } = useTranslation();
  return amount < 0 ? (
    <AppText size="row" color="success" isBold>
      {t('simulator.result.refundAmount', { amount: formatYen(-amount) })}
    </AppText>
  ) : (
    <AppText size="row" isBold>
      {formatYen(amount)}
    </AppText>
  );
}

interface TaxGroupSectionProps {
  run: SimulationRun;
  group: TaxGroup;
}

export function TaxGroupSection({ run, group }: TaxGroupSectionProps) {
  const { t } = useTranslation();
  const { results } = run;
  if (group === 'consumption' && run.consumptionStatus === 'exempt') {
    return (
      <Section
        title={t('simulator.result.exemptTitle')}
        trailing={<Pill text={t('simulator.result.exempt')} tone="info" />}
      >
        <Card>
          <AppText color="textSecondary">
            {t('simulator.result.exemptMessage')}
          </AppText>
        </Card>
      </Section>
    );
  }
  return (
    <Section
      title={t(`simulator.groups.${group}.title`)}
      trailing={<GroupTotal amount={getGroupTotal(results, group)} />}
    >
      <Card isDivided>
        {listGroupLines(results.lines, group).map(line => (
          <TaxLineRow key={line.tax} line={line} />
        ))}
        {group === 'local' && results.isLowerBound && (
          <DetailRow label={t('simulator.result.excludedLevies')}>
            <Pill text={t('simulator.result.notIncluded')} tone="warning" />
          </DetailRow>
        )}
      </Card>
    </Section>
  );
}
