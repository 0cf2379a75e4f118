import { useTranslation } from 'react-i18next';
import type { InvoiceIssuer } from '../../domain/invoice/invoiceLink';
import { SwitchField } from '../forms/SwitchField';
import { Notice } from '../Notice';
import { HandoffHeading } from './HandoffHeading';
import { HandoffNotice } from './HandoffNotice';
import { InvoiceAppFeatures } from './InvoiceAppFeatures';
import { IssuerFields, type IssuerFieldsProps } from './IssuerFields';
import type { Handoff } from './useHandoff';

interface HandoffSummaryProps extends Omit<IssuerFieldsProps, 'issuer'> {
  handoff: Handoff;
  /** Null while the user chooses to pass nothing. */
  issuer: InvoiceIssuer | null;
  onChangePassesCompany: (passesCompany: boolean) => void;
}

/** The sheet's first step: what will be passed, or what the app does if it is missing. */
export function HandoffSummary({
  handoff,
  issuer,
  onChangePassesCompany,
  ...fieldActions
}: HandoffSummaryProps) {
  const { t } = useTranslation();
  const { isAppMissing } = handoff;
  return (
    <>
      <HandoffHeading
        title={t('invoice.title')}
        subtitle={t(
          isAppMissing ? 'invoice.missingSubtitle' : 'invoice.subtitle',
        )}
      />
      <HandoffNotice handoff={handoff} />
      {isAppMissing ? (
        <InvoiceAppFeatures />
      ) : (
        <>
          <SwitchField
            label={t('invoice.passCompany')}
            help={
              issuer && fieldActions.onChooseCompany
                ? t('invoice.severalCompanies')
                : undefined
            }
            value={issuer !== null}
            onChange={onChangePassesCompany}
          />
          {issuer ? (
            <IssuerFields issuer={issuer} {...fieldActions} />
          ) : (
            <Notice
              icon="shield-check-outline"
              message={t('invoice.nothingPassed')}
            />
          )}
        </>
      )}
    </>
  );
}
