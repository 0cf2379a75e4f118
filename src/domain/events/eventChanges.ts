import type { IsoDate } from '../dates/isoDate';
import type { TaxEvent } from './taxEvent';

export interface EventChanges {
  added: TaxEvent[];
  removed: TaxEvent[];
  moved: { event: TaxEvent; previousDue: IsoDate }[];
}

export function getEventChanges(
  before: TaxEvent[],
  after: TaxEvent[],
): EventChanges {
  const previousDues = new Map(before.map(event => [event.id, event.due]));
  const remainingIds = new Set(after.map(event => event.id));
  return {
    added: after.filter(event => !previousDues.has(event.id)),
    removed: before.filter(event => !remainingIds.has(event.id)),
    moved: after.flatMap(event => {
      const previousDue = previousDues.get(event.id) ?? event.due;
      return previousDue === event.due ? [] : [{ event, previousDue }];
    }),
  };
}
