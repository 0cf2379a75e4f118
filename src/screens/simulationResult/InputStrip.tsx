import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ContextStrip } from '../../components/ContextStrip';
import type { SimulationRun } from '../../domain/simulator/simulationRun';
import { listEnteredFields } from '../../i18n/simulatorText';
import { formatBriefAmount } from '../../i18n/yenText';

interface InputStripProps {
  run: SimulationRun;
  onEdit: () => void;
}

export function InputStrip({ run, onEdit }: InputStripProps) {
  const { t } = useTranslation();
  return (
    <ContextStrip
      icon="currency-jpy"
      trailingIcon="pencil-outline"
      label={t('simulator.result.edit')}
      onPress={onEdit}
    >
      {listEnteredFields(run).map(field => (
        <AppText key={field}>
          {`${t(`simulator.amounts.${field}.shortLabel`)} `}
          <AppText isBold>{formatBriefAmount(t, run[field])}</AppText>
        </AppText>
      ))}
    </ContextStrip>
  );
}
