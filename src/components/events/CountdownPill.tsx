import { useTranslation } from 'react-i18next';
import type { Timing, TimingState } from '../../domain/events/eventTiming';
import { getCountdownText } from '../../i18n/eventText';
import { Pill, type PillTone } from '../Pill';

const TONES: Record<TimingState, PillTone> = {
  done: 'success',
  overdue: 'danger',
  pastTarget: 'warning',
  today: 'warning',
  soon: 'warning',
  later: 'plain',
  backfilled: 'plain',
  closed: 'plain',
};

export function CountdownPill({ timing }: { timing: Timing }) {
  const { t } = useTranslation();
  return <Pill text={getCountdownText(t, timing)} tone={TONES[timing.state]} />;
}
