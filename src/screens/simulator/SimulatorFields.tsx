import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputInstance } from 'react-native';
import { Card } from '../../components/Card';
import { SegmentedField } from '../../components/forms/SegmentedControl';
import { SwitchField } from '../../components/forms/SwitchField';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/SectionTitle';
import type {
  AmountField,
  SimulationDraft,
} from '../../domain/simulator/simulationDraft';
import { CAPITAL_BRACKETS } from '../../domain/simulator/taxEstimate';
import { AmountInput } from './AmountInput';

interface SimulatorFieldsProps {
  draft: SimulationDraft;
  isExempt: boolean;
  isSubmitted: boolean;
  onInputRef: (field: AmountField, input: TextInputInstance | null) => void;
  onChange: (changes: Partial<SimulationDraft>) => void;
}

export function SimulatorFields({
  draft,
  isExempt,
  isSubmitted,
  onInputRef,
  onChange,
}: SimulatorFieldsProps) {
  const { t } = useTranslation();
  const renderAmountInput = (field: AmountField) => (
    <AmountInput
      ref={input => onInputRef(field, input)}
      field={field}
      value={draft[field]}
      isSubmitted={isSubmitted}
      onChange={value => onChange({ [field]: value })}
    />
  );
  return (
    <>
      <Section
        icon="calculator-variant-outline"
        title={t('simulator.form.amountSection')}
      >
        <Card style={styles.card}>
          {renderAmountInput('taxableIncome')}
          {isExempt ? (
            <Notice message={t('simulator.form.exempt')} />
          ) : (
            <>
              {renderAmountInput('sales')}
              {renderAmountInput('purchases')}
              <SwitchField
                label={t('simulator.taxIncluded.label')}
                help={t('simulator.taxIncluded.help')}
                value={draft.isTaxIncluded}
                onChange={isTaxIncluded => onChange({ isTaxIncluded })}
              />
            </>
          )}
        </Card>
      </Section>
      <Card style={styles.card}>
        <SegmentedField
          label={t('simulator.capital.label')}
          options={CAPITAL_BRACKETS}
          getOptionLabel={bracket => t(`simulator.capital.${bracket}`)}
          value={draft.capitalBracket}
          onChange={capitalBracket => onChange({ capitalBracket })}
        />
        {draft.capitalBracket === 'up_to_100m' && (
          <SwitchField
            label={t('simulator.capital.over10mQuestion')}
            help={t('simulator.capital.over10mHelp')}
            value={draft.isCapitalOver10m}
            onChange={isCapitalOver10m => onChange({ isCapitalOver10m })}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 16 } });
