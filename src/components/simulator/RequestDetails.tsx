import { useTranslation } from 'react-i18next';
import type { SimulationRequest } from '../../domain/simulator/simulationDraft';
import { useAppState } from '../../hooks/useAppStore';
import {
  formatCapital,
  formatRunYear,
  listEnteredFields,
} from '../../i18n/simulatorText';
import { formatAmount } from '../../i18n/yenText';
import { findCompanyData } from '../../store/appData';
import { Card } from '../Card';
import { DetailRow } from '../DetailRow';

/** Every input of a run, before it is made or afterwards. */
export function RequestDetails({ request }: { request: SimulationRequest }) {
  const { t } = useTranslation();
  const companyName = useAppState(
    state => findCompanyData(state.data, request.companyId)?.company.name,
  );
  return (
    <Card variant="inset" isDivided>
      <DetailRow label={t('simulator.result.company')}>
        {companyName ?? t('simulator.history.deletedCompany')}
      </DetailRow>
      <DetailRow label={t('simulator.form.year')}>
        {formatRunYear(t, request)}
      </DetailRow>
      {listEnteredFields(request).map(field => (
        <DetailRow
          key={field}
          label={t(`simulator.amounts.${field}.label`)}
          isBold
        >
          {formatAmount(t, request[field])}
        </DetailRow>
      ))}
      {request.consumptionStatus === 'taxable' && (
        <DetailRow label={t('simulator.taxIncluded.shortLabel')}>
          {t(
            request.isTaxIncluded
              ? 'simulator.taxIncluded.included'
              : 'simulator.taxIncluded.excluded',
          )}
        </DetailRow>
      )}
      <DetailRow label={t('simulator.capital.label')}>
        {formatCapital(t, request)}
      </DetailRow>
    </Card>
  );
}
