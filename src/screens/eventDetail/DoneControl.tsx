import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { getJapanDate } from '../../domain/dates/japanTime';
import type { TaxEvent } from '../../domain/events/taxEvent';
import { useEventToggle } from '../../hooks/useEventToggle';
import { formatDate } from '../../i18n/dateText';

export function DoneControl({ event }: { event: TaxEvent }) {
  const { t } = useTranslation();
  const toggleEvent = useEventToggle();
  if (event.doneAt === null) {
    return (
      <Button
        label={t('detail.markDone')}
        variant="success"
        icon="check"
        onPress={() => toggleEvent(event)}
      />
    );
  }
  return (
    <Row gap={16} isWrapping style={styles.row}>
      <Row gap={6} style={styles.shrink}>
        <Icon name="check-circle" size={22} color="success" />
        <AppText color="success" isBold style={styles.shrink}>
          {t('detail.doneOn', {
            date: formatDate(t, getJapanDate(event.doneAt), 'long'),
          })}
        </AppText>
      </Row>
      <View style={styles.grow}>
        <Button
          label={t('detail.reopen')}
          variant="outline"
          onPress={() => toggleEvent(event)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 8 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
});
