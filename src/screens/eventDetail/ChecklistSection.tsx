import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Fill, Row } from '../../components/Row';
import { Section } from '../../components/SectionTitle';
import { Touchable } from '../../components/Touchable';
import type { TaxEvent } from '../../domain/events/taxEvent';
import { useAppState } from '../../hooks/useAppStore';
import { usePaywall } from '../../hooks/usePaywall';
import { useRunAction } from '../../hooks/useRunAction';
import { setStepCompleted } from '../../store/actions/eventActions';
import { selectIsPro } from '../../store/selectors';

function LockedChecklist({ steps }: { steps: string[] }) {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  return (
    <Section
      icon="format-list-checks"
      title={t('detail.checklist.title')}
      trailing={<Pill tone="accent" text={t('common.pro')} />}
    >
      <Card isDivided>
        <Row gap={10} style={styles.step}>
          <Icon name="checkbox-blank-outline" size={22} color="textSecondary" />
          <Fill>
            <AppText>{steps[0]}</AppText>
          </Fill>
        </Row>
        <Button
          label={t('detail.checklist.unlock', { count: steps.length - 1 })}
          variant="text"
          icon="lock-outline"
          onPress={() => openPaywall('checklist')}
        />
      </Card>
    </Section>
  );
}

export function ChecklistSection({ event }: { event: TaxEvent }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const isPro = useAppState(selectIsPro);
  const steps = t(`rules.${event.ruleKey}.steps`, { returnObjects: true });
  if (!isPro) {
    return <LockedChecklist steps={steps} />;
  }
  return (
    <Section
      icon="format-list-checks"
      title={t('detail.checklist.title')}
      trailing={`${event.completedSteps.length}/${steps.length}`}
    >
      <Card isDivided>
        {steps.map((step, index) => {
          const isCompleted = event.completedSteps.includes(index);
          return (
            <Touchable
              key={step}
              role="checkbox"
              aria-checked={isCompleted}
              label={step}
              onPress={() =>
                runAction(store =>
                  setStepCompleted(store, event, index, !isCompleted),
                )
              }
            >
              <Row gap={10} style={styles.step}>
                <Icon
                  name={
                    isCompleted ? 'checkbox-marked' : 'checkbox-blank-outline'
                  }
                  size={22}
                  color={isCompleted ? 'success' : 'textSecondary'}
                />
                <Fill>
                  <AppText>{step}</AppText>
                </Fill>
              </Row>
            </Touchable>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ step: { paddingVertical: 10 } });
