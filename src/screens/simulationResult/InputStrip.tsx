import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ContextStrip } from '../../components/ContextStrip';
import { joinLabel } from '../../components/Touchable';
import type { SimulationRun } from '../../domain/simulator/simulationRun';
import { listEnteredFields } from '../../i18n/simulatorText';
import { formatBriefAmount } from '../../i18n/yenText';

interface InputStripProps {
  run: SimulationRun;
  onEdit: () => void;
}

export function InputStrip({ run, onEdit }: InputStripProps) {
  const { t } = useTranslation();
  const inputs = listEnteredFields(run).map(field => ({
    name: t(`simulator.amounts.${field}.shortLabel`),
    amount: formatBriefAmount(t, run[field]),
  }));
  return (
    <ContextStrip
      icon="currency-jpy"
      trailingIcon="pencil-outline"
      label={joinLabel(
        t('simulator.result.edit'),
        ...inputs.map(({ name, amount }) => `${name} ${amount}`),
      )}
      onPress={onEdit}
    >
      {inputs.map(({ name, amount }) => (
        <AppText key={name}>
          {`${name} `}
          <AppText isBold>{amount}</AppText>
        </AppText>
      ))}
    </ContextStrip>
  );
}
