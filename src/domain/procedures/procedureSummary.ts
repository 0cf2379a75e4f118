import type { CompanyData } from '../company/companyData';
import { groupEvents } from '../events/eventQueries';
import type { TaxEvent } from '../events/taxEvent';
import type { Procedure } from './procedure';

export interface ProcedureSummary {
  procedure: Procedure;
  /** Soonest first. */
  events: TaxEvent[];
}

export interface ProcedureGroups {
  /** Ordered by their next open event. */
  inProgress: ProcedureSummary[];
  /** Newest first. */
  finished: ProcedureSummary[];
}

export function groupProcedures(data: CompanyData): ProcedureGroups {
  const getProcedureId = (event: TaxEvent) => event.procedureId;
  const eventsById = groupEvents(data.events, getProcedureId);
  const openEventsById = groupEvents(
    data.events.filter(event => event.status === 'open'),
    getProcedureId,
  );
  const summariesById = new Map<string | null, ProcedureSummary>(
    data.procedures.map(procedure => [
      procedure.id,
      { procedure, events: eventsById.get(procedure.id) ?? [] },
    ]),
  );
  return {
    inProgress: [...openEventsById.keys()].flatMap(
      id => summariesById.get(id) ?? [],
    ),
    finished: [...summariesById.values()]
      .filter(({ procedure }) => !openEventsById.has(procedure.id))
      .sort(
        ({ procedure: first }, { procedure: second }) =>
          Number(first.date < second.date) - Number(first.date > second.date),
      ),
  };
}
