import type { TaxEvent } from '../../domain/events/taxEvent';

export function ReminderSection(_props: { event: TaxEvent }) {
  return null;
}
