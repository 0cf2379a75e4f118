import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { getTiming, isLate } from '../../domain/events/eventTiming';
import type { TaxEvent } from '../../domain/events/taxEvent';
import { getReformNotes } from '../../domain/rules/reformNotes';
import { useToday } from '../../hooks/useAppStore';
import { formatDate } from '../../i18n/dateText';
import type { Translator } from '../../i18n/i18n';

/** The texts of the event's reform notes by heading, so that no heading appears twice. */
function groupReformTexts(
  t: Translator,
  event: TaxEvent,
): Map<string, string[]> {
  const textsByTitle = new Map<string, string[]>();
  for (const { key, kind, effectiveOn } of getReformNotes(event)) {
    const title = t(`detail.reform.${kind}`, {
      month: formatDate(t, effectiveOn, 'yearMonth'),
    });
    textsByTitle.set(title, [
      ...(textsByTitle.get(title) ?? []),
      t(`reformNotes.${key}`),
    ]);
  }
  return textsByTitle;
}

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
      {[...groupReformTexts(t, event)].map(([title, texts]) => (
        <Notice
          key={title}
          tone="warning"
          icon="bullhorn-outline"
          title={title}
          message={texts.join('\n\n')}
        />
      ))}
    </>
  );
}
