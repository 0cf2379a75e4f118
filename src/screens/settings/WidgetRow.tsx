import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Fill, Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../hooks/useServices';
import { useProRow } from './useProRow';
import { WidgetPreview } from './WidgetPreview';

function WidgetGuide({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { platform } = useServices();
  const steps = t(`widget.guide.steps.${platform}`, { returnObjects: true });
  return (
    <Sheet
      title={t('widget.guide.title')}
      onClose={onClose}
      footer={<Button label={t('widget.guide.close')} onPress={onClose} />}
    >
      <WidgetPreview />
      <AppText size="secondary" color="textSecondary" isCentered>
        {t('widget.guide.sizes')}
      </AppText>
      <Card isDivided>
        {steps.map((step, index) => (
          <Row key={step} gap={10} style={styles.step}>
            <Pill tone="info" text={String(index + 1)} />
            <Fill>
              <AppText>{step}</AppText>
            </Fill>
          </Row>
        ))}
      </Card>
    </Sheet>
  );
}

export function WidgetRow() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const proRowProps = useProRow('widget', () => setIsOpen(true));
  return (
    <>
      <ListRow
        icon="widgets-outline"
        title={t('widget.guide.title')}
        subtitle={t('widget.guide.subtitle')}
        {...proRowProps}
      />
      {isOpen && <WidgetGuide onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ step: { paddingVertical: 10 } });
