import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Dot } from '../../components/Dot';
import { CountdownPill } from '../../components/events/CountdownPill';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { Fill, Row } from '../../components/Row';
import { Section } from '../../components/SectionTitle';
import { joinLabel } from '../../components/Touchable';
import type { Deadline } from '../../domain/events/deadline';
import { getTiming, isLate } from '../../domain/events/eventTiming';
import { RULES } from '../../domain/rules/rules';
import { useAppState, useToday } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatDueDate } from '../../i18n/dateText';
import { getCountdownText, getShiftText } from '../../i18n/eventText';
import { findEvent } from '../../store/selectors';
import type { ProcedureForm } from './useProcedureForm';

interface FilingRowProps {
  deadline: Deadline;
  /** Replaces the rule's title unless it is empty. */
  customTitle: string;
}

function FilingRow({ deadline, customTitle }: FilingRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const holidays = useAppState(state => state.holidays);
  const status = useAppState(
    state => findEvent(state.data, deadline.id)?.status ?? 'open',
  );
  const { ruleKey } = deadline;
  const { kind } = RULES[ruleKey];
  const timing = getTiming({ ...deadline, status, isBackfilled: false }, today);
  const date = formatDueDate(t, deadline.due, today, 'short');
  const title = customTitle || t(`rules.${ruleKey}.title`);
  const details = [
    ruleKey === 'custom_deadline'
      ? t(`event.categories.${deadline.category}`)
      : t(`rules.${ruleKey}.office`),
    getShiftText(t, deadline, holidays, 'brief') ??
      t(`rules.${ruleKey}.timeLimit`),
    kind && t(`event.kinds.${kind}`),
  ]
    .filter(Boolean)
    .join(t('formats.separator'));
  const lateNote = isLate(timing) && t(`rules.${ruleKey}.lateNote`);
  const hasPill =
    isLate(timing) || status === 'done' || timing.state === 'today';

  return (
    <Row
      accessible
      role="listitem"
      aria-label={joinLabel(
        date,
        title,
        details,
        hasPill && getCountdownText(t, timing),
        lateNote,
      )}
      style={styles.row}
    >
      <AppText isBold style={styles.date}>
        {date}
      </AppText>
      <View style={styles.rail}>
        <Dot color={deadline.category} size={10} />
        <View style={styles.line} />
      </View>
      <Fill style={styles.body}>
        <AppText isBold>{title}</AppText>
        <AppText size="secondary" color="textSecondary">
          {details}
        </AppText>
        {hasPill && (
          <Row>
            <CountdownPill timing={timing} />
          </Row>
        )}
        {lateNote && <AppText size="secondary">{lateNote}</AppText>}
      </Fill>
    </Row>
  );
}

/** Why the form has no plan yet. */
function getPlaceholderKey({ draft, getError }: ProcedureForm) {
  const errors = [getError('date'), getError('endDate')];
  if (errors.some(error => error !== null && error !== 'required')) {
    return 'needsValidDate';
  }
  return draft.date === null ? 'needsDate' : 'needsEndDate';
}

/** The filings that the form's current answers give. */
export function FilingTimeline({ form }: { form: ProcedureForm }) {
  const { t } = useTranslation();
  const { plan, deadlines, draft } = form;
  return (
    <Section
      icon="file-document-multiple-outline"
      title={t(
        draft.type === 'custom'
          ? 'procedures.filings.customTitle'
          : 'procedures.filings.title',
      )}
      trailing={plan && t('common.itemCount', { count: deadlines.length })}
    >
      {!plan && (
        <Notice
          icon="calendar-cursor-outline"
          message={t(`procedures.filings.${getPlaceholderKey(form)}`)}
        />
      )}
      {plan && deadlines.length === 0 && (
        <Notice message={t('procedures.filings.none')} />
      )}
      {deadlines.length > 0 && (
        <Card>
          <View role="list">
            {deadlines.map(deadline => (
              <FilingRow
                key={deadline.id}
                deadline={deadline}
                customTitle={draft.title.trim()}
              />
            ))}
          </View>
        </Card>
      )}
      {plan && plan.added.length > 1 && (
        <Footnote
          icon="information-outline"
          text={t('procedures.filings.includesPayrollStart')}
        />
      )}
    </Section>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { alignItems: 'stretch' },
  date: { width: 84 },
  rail: { alignItems: 'center', gap: 4, paddingTop: 6 },
  line: { flex: 1, width: 2, backgroundColor: colors.tintBorder },
  body: { gap: 2, paddingBottom: 10 },
}));
