import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { getTiming, isLate } from '../../domain/events/eventTiming';
import type { TaxEvent } from '../../domain/events/taxEvent';
import { getReformNotes } from '../../domain/rules/reformNotes';
import { useToday } from '../../hooks/useAppStore';
import { formatDate } from '../../i18n/dateText';

/** What to do now about a late event, and the reforms that concern the event's period. */
export function EventNotices({ event }: { event: TaxEvent }) {
  const { t } = useTranslation();
  const timing = getTiming(event, useToday());
  return (
    <>
      {isLate(timing) && (
        <Notice
          tone={timing.state === 'overdue' ? 'danger' : 'info'}
          title={t('detail.whatToDoNow')}
          message={t(`rules.${event.ruleKey}.lateNote`)}
        />
      )}
      {timing.state === 'backfilled' && (
        <Notice icon="history" message={t('detail.backfilled')} />
      )}
      {getReformNotes(event).map(({ key, kind, effectiveOn }) => (
        <Notice
          key={key}
          tone="warning"
          icon="bullhorn-outline"
          title={t(`detail.reform.${kind}`, {
            month: formatDate(t, effectiveOn, 'yearMonth'),
          })}
          message={t(`reformNotes.${key}`)}
        />
      ))}
    </>
  );
}
