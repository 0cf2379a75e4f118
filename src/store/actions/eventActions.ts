import {
  regenerateEvents,
  type GenerationContext,
} from '../../domain/events/regenerateEvents';
import { taxEventSchema, type TaxEvent } from '../../domain/events/taxEvent';
import { assertPro } from '../access';
import type { AppData } from '../appData';
import type { AppStore } from '../appStore';
import { updateCompanyData } from './updateCompanyData';

/** Identifies events of one company. */
export interface EventSelection {
  companyId: string;
  eventIds: string[];
}

export type EventReference = Pick<TaxEvent, 'id' | 'companyId'>;

function createSelection({ id, companyId }: EventReference): EventSelection {
  return { companyId, eventIds: [id] };
}

function updateEvents(
  data: AppData,
  { companyId, eventIds }: EventSelection,
  update: (event: TaxEvent) => TaxEvent,
): AppData {
  return updateCompanyData(data, companyId, companyData => {
    const pendingIds = new Set(eventIds);
    const events = companyData.events.map(event =>
      pendingIds.delete(event.id) ? taxEventSchema.parse(update(event)) : event,
    );
    if (pendingIds.size > 0) {
      throw new Error(`No event has eventId=${[...pendingIds].join(', ')}`);
    }
    return { ...companyData, events };
  });
}

export function updateEvent(
  data: AppData,
  event: EventReference,
  update: (event: TaxEvent) => TaxEvent,
): AppData {
  return updateEvents(data, createSelection(event), update);
}

export function markEventsDone(
  store: AppStore,
  selection: EventSelection,
): Promise<void> {
  return store.commit((data, { now }) =>
    updateEvents(data, selection, event => ({
      ...event,
      status: 'done',
      doneAt: event.doneAt ?? now.toISOString(),
    })),
  );
}

export function markEventDone(
  store: AppStore,
  event: EventReference,
): Promise<void> {
  return markEventsDone(store, createSelection(event));
}

function reopenAndRegenerate(
  data: AppData,
  selection: EventSelection,
  context: GenerationContext,
): AppData {
  const reopened = updateEvents(data, selection, event => ({
    ...event,
    status: 'open',
    doneAt: null,
  }));
  // A done event keeps its dates through rule and holiday changes; an open one must not.
  return updateCompanyData(reopened, selection.companyId, companyData =>
    regenerateEvents(companyData, context),
  );
}

export function reopenEvents(
  store: AppStore,
  selection: EventSelection,
): Promise<void> {
  return store.commit((data, context) =>
    reopenAndRegenerate(data, selection, context),
  );
}

export function reopenEvent(
  store: AppStore,
  event: EventReference,
): Promise<void> {
  return reopenEvents(store, createSelection(event));
}

/**
 * Undoes a reopening: the event is done again with its earlier `doneAt` and dates. It is put back
 * if reopening removed it, as happens to a done event that the rules no longer generate.
 */
export function restoreDoneEvent(
  store: AppStore,
  event: TaxEvent,
): Promise<void> {
  const { id, companyId, status, doneAt, originalDue, due } = event;
  return store.commit((data, context) =>
    updateCompanyData(data, companyId, companyData => {
      const current =
        companyData.events.find(other => other.id === id) ?? event;
      const events = [
        ...companyData.events.filter(other => other.id !== id),
        { ...current, status, doneAt, originalDue, due },
      ];
      return regenerateEvents({ ...companyData, events }, context);
    }),
  );
}

export function saveMemo(
  store: AppStore,
  event: EventReference,
  memo: string,
): Promise<void> {
  return store.commit(data =>
    updateEvent(data, event, current => ({ ...current, memo })),
  );
}

/** `isBackfilled=false` keeps a backfilled event as really overdue; true undoes that. */
export function setEventBackfilled(
  store: AppStore,
  event: EventReference,
  isBackfilled: boolean,
): Promise<void> {
  return store.commit(data =>
    updateEvent(data, event, current => ({ ...current, isBackfilled })),
  );
}

export function setStepCompleted(
  store: AppStore,
  event: EventReference,
  stepIndex: number,
  isCompleted: boolean,
): Promise<void> {
  return store.commit(data => {
    assertPro(data, 'checklist');
    return updateEvent(data, event, current => {
      const otherSteps = current.completedSteps.filter(
        index => index !== stepIndex,
      );
      const completedSteps = isCompleted
        ? [...otherSteps, stepIndex]
        : otherSteps;
      return { ...current, completedSteps };
    });
  });
}

export const TOGGLE_SETTLE_MS = 500;

/**
 * Marks an open event done or reopens a done one. Resolves to false, with nothing changed,
 * within `TOGGLE_SETTLE_MS` of the event's last toggle, so a double tap counts once.
 */
export async function toggleEventStatus(
  store: AppStore,
  event: TaxEvent,
): Promise<boolean> {
  const { state, services } = store;
  if (state.getState().recentlyToggledIds.includes(event.id)) {
    return false;
  }
  const releaseEvent = () =>
    state.setState(({ recentlyToggledIds }) => ({
      recentlyToggledIds: recentlyToggledIds.filter(id => id !== event.id),
    }));
  state.setState(({ recentlyToggledIds }) => ({
    recentlyToggledIds: [...recentlyToggledIds, event.id],
  }));
  try {
    await (event.status === 'open' ? markEventDone : reopenEvent)(store, event);
  } catch (error) {
    releaseEvent();
    throw error;
  }
  services.clock.setTimer(releaseEvent, TOGGLE_SETTLE_MS);
  return true;
}
