import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Footnote } from '../Footnote';
import { Icon } from '../Icon';
import { Fill, Row } from '../Row';

const FEATURES = [
  { name: 'invoices', icon: 'invoice-text-outline' },
  { name: 'prefill', icon: 'office-building-outline' },
  { name: 'return', icon: 'arrow-u-left-top' },
] as const;

/** What the invoicing app does, for a user who has not installed it. */
export function InvoiceAppFeatures() {
  const { t } = useTranslation();
  return (
    <>
      <Card variant="inset">
        {FEATURES.map(({ name, icon }) => (
          <Row key={name} gap={12}>
            <Icon name={icon} size={22} />
            <Fill>
              <AppText isBold>{t(`invoice.features.${name}.title`)}</AppText>
              <AppText size="secondary" color="textSecondary">
                {t(`invoice.features.${name}.detail`)}
              </AppText>
            </Fill>
          </Row>
        ))}
      </Card>
      <Footnote icon="shield-check-outline" text={t('invoice.storePrivacy')} />
    </>
  );
}
