import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { InvoiceIssuer } from '../../domain/invoice/invoiceLink';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { Footnote } from '../Footnote';
import { Icon, type IconName } from '../Icon';
import { Notice } from '../Notice';
import { joinLabel, Touchable } from '../Touchable';

interface IssuerRowProps {
  label: string;
  value: string;
  /** Makes the value a button. */
  action?: { icon: IconName; label: string; onPress: () => void };
}

function IssuerRow({ label, value, action }: IssuerRowProps) {
  return (
    <DetailRow label={label} isBold>
      {action ? (
        <Touchable
          label={joinLabel(action.label, value)}
          onPress={action.onPress}
          style={styles.button}
        >
          <AppText color="primary" isBold style={styles.value}>
            {value}
          </AppText>
          <Icon name={action.icon} size={18} />
        </Touchable>
      ) : (
        value
      )}
    </DetailRow>
  );
}

export interface IssuerFieldsProps {
  issuer: InvoiceIssuer;
  /** Undefined if there is only one company. */
  onChooseCompany?: () => void;
  /** Undefined if the company is read-only. */
  onEditNumber?: () => void;
}

/** Exactly the values that the link will carry. */
export function IssuerFields({
  issuer,
  onChooseCompany,
  onEditNumber,
}: IssuerFieldsProps) {
  const { t } = useTranslation();
  const isExempt = issuer.consumptionStatus === 'exempt';
  return (
    <>
      <Card variant="inset" isDivided>
        <IssuerRow
          label={t('invoice.fields.companyName')}
          value={issuer.companyName}
          action={
            onChooseCompany && {
              icon: 'chevron-down',
              label: t('invoice.changeCompany'),
              onPress: onChooseCompany,
            }
          }
        />
        <IssuerRow
          label={t('company.consumptionStatus.label')}
          value={t(`company.consumptionStatus.${issuer.consumptionStatus}`)}
        />
        {!isExempt && (
          <IssuerRow
            label={t('invoice.fields.registrationNumber')}
            value={
              issuer.registrationNumber ??
              t(onEditNumber ? 'invoice.enterNumber' : 'invoice.noNumber')
            }
            action={
              onEditNumber && {
                icon: 'pencil-outline',
                label: t('invoice.fields.registrationNumber'),
                onPress: onEditNumber,
              }
            }
          />
        )}
      </Card>
      {isExempt && <Notice tone="warning" message={t('invoice.exempt')} />}
      <Footnote icon="shield-check-outline" text={t('invoice.privacy')} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  value: { flexShrink: 1, paddingVertical: 8, textAlign: 'right' },
});
