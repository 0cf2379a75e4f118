import { useTranslation } from 'react-i18next';
import {
  CONSUMPTION_INTERIM_COUNTS,
  CONSUMPTION_STATUSES,
  type TaxProfile,
} from '../../domain/company/taxProfile';
import { SegmentedField } from '../forms/SegmentedControl';

export type ConsumptionSettings = Pick<
  TaxProfile,
  'consumptionStatus' | 'consumptionInterims'
>;

interface ConsumptionFieldsProps {
  value: ConsumptionSettings;
  onChange: (changes: Partial<ConsumptionSettings>) => void;
}

export function ConsumptionFields({ value, onChange }: ConsumptionFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedField
        label={t('company.consumptionStatus.label')}
        help={t('company.consumptionStatus.help')}
        options={CONSUMPTION_STATUSES}
        getOptionLabel={status => t(`company.consumptionStatus.${status}`)}
        value={value.consumptionStatus}
        onChange={consumptionStatus => onChange({ consumptionStatus })}
      />
      {value.consumptionStatus === 'taxable' && (
        <SegmentedField
          label={t('company.consumptionInterims.label')}
          help={t(
            `company.consumptionInterims.help.count${value.consumptionInterims}`,
          )}
          options={CONSUMPTION_INTERIM_COUNTS}
          getOptionLabel={count =>
            t(`company.consumptionInterims.options.count${count}`)
          }
          value={value.consumptionInterims}
          onChange={consumptionInterims => onChange({ consumptionInterims })}
        />
      )}
    </>
  );
}
