import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CompanyData } from '../../domain/company/companyData';
import {
  applyCompanyEdit,
  type CompanyEdit,
} from '../../domain/company/companyEdit';
import type { IsoDate } from '../../domain/dates/isoDate';
import { getEventChanges } from '../../domain/events/eventChanges';
import { hasUserInput } from '../../domain/events/regenerateEvents';
import type { TaxEvent } from '../../domain/events/taxEvent';
import { useAppState } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { formatDate } from '../../i18n/dateText';
import { getEventTitle, getPeriodText } from '../../i18n/eventText';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { Notice } from '../Notice';
import { Pill } from '../Pill';
import { Fill, Row } from '../Row';
import { Section } from '../SectionTitle';

const COLLAPSED_ROW_COUNT = 4;

interface ChangedEvent {
  event: TaxEvent;
  previousDue?: IsoDate;
}

function ChangeRow({ event, previousDue }: ChangedEvent) {
  const { t } = useTranslation();
  const dates = [previousDue, event.due].flatMap(date =>
    date ? [formatDate(t, date, 'numeric')] : [],
  );
  return (
    <Row style={styles.row}>
      <Fill>
        <AppText>{getEventTitle(t, event, undefined)}</AppText>
        <AppText size="secondary" color="textSecondary">
          {dates.join(' → ') + t('formats.separator') + getPeriodText(t, event)}
        </AppText>
      </Fill>
      <View style={styles.marks}>
        {event.status === 'done' && (
          <Pill text={t('event.countdown.done')} tone="success" />
        )}
        {event.completedSteps.length > 0 && (
          <Pill text={t('company.changes.hasSteps')} tone="warning" />
        )}
        {event.memo !== '' && (
          <Pill text={t('company.changes.hasMemo')} tone="warning" />
        )}
      </View>
    </Row>
  );
}

function ChangeGroup({
  title,
  icon,
  rows,
}: {
  title: string;
  icon: IconName;
  rows: ChangedEvent[];
}) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // A row with user input is never folded away.
  const visibleRows = rows.filter(
    (row, index) =>
      isExpanded || index < COLLAPSED_ROW_COUNT || hasUserInput(row.event),
  );
  const hiddenCount = rows.length - visibleRows.length;
  return rows.length === 0 ? null : (
    <Section
      title={title}
      icon={icon}
      trailing={t('common.itemCount', { count: rows.length })}
    >
      <Card isDivided>
        {visibleRows.map(row => (
          <ChangeRow key={row.event.id} {...row} />
        ))}
        {hiddenCount > 0 && (
          <Button
            label={t('company.changes.showMore', { count: hiddenCount })}
            variant="text"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </Section>
  );
}

interface EventChangeListProps {
  companyData: CompanyData;
  edit: CompanyEdit;
}

/** The deadlines that `edit` would remove, move or add. */
export function EventChangeList({ companyData, edit }: EventChangeListProps) {
  const { t } = useTranslation();
  const holidays = useAppState(state => state.holidays);
  const now = useServices().clock.getNow();
  const edited = applyCompanyEdit(companyData, edit, { now, holidays });
  const { added, removed, moved } = getEventChanges(
    companyData.events,
    edited.events,
  );
  if (added.length + removed.length + moved.length === 0) {
    return <Notice message={t('company.changes.none')} />;
  }
  return (
    <>
      {removed.some(hasUserInput) && (
        <Notice tone="warning" message={t('company.changes.inputWarning')} />
      )}
      <ChangeGroup
        title={t('company.changes.removed')}
        icon="minus-circle-outline"
        rows={removed.map(event => ({ event }))}
      />
      <ChangeGroup
        title={t('company.changes.moved')}
        icon="calendar-arrow-right"
        rows={moved}
      />
      <ChangeGroup
        title={t('company.changes.added')}
        icon="plus-circle-outline"
        rows={added.map(event => ({ event }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8 },
  marks: { alignItems: 'flex-end', gap: 4 },
});
