import { shallow } from 'zustand/shallow';
import type { CompanyData } from '../../domain/company/companyData';
import type { TaxEvent } from '../../domain/events/taxEvent';
import type { AppState } from '../appStore';
import { selectIsPro, selectLanguage } from '../selectors';
import type { ReconcilerName } from './createReconcilers';

export const RECONCILER_NAMES: ReconcilerName[] = [
  'reminders',
  'calendar',
  'widget',
];

function hasChangedItem<Item>(
  items: Item[],
  previousItems: Item[],
  hasChanged: (item: Item, previous: Item) => boolean,
): boolean {
  return (
    items.length !== previousItems.length ||
    items.some((item, index) => {
      const previous = previousItems[index];
      return !previous || (item !== previous && hasChanged(item, previous));
    })
  );
}

/** A memo or a checklist step reaches no reconciler. The id determines the rule and the period. */
function hasEventChanged(event: TaxEvent, previous: TaxEvent): boolean {
  return (
    event.id !== previous.id ||
    event.due !== previous.due ||
    event.category !== previous.category ||
    event.status !== previous.status ||
    event.isBackfilled !== previous.isBackfilled ||
    !shallow(event.reminderOffsets, previous.reminderOffsets)
  );
}

function hasCompanyChanged(data: CompanyData, previous: CompanyData): boolean {
  return (
    data.company !== previous.company ||
    data.procedures !== previous.procedures ||
    hasChangedItem(data.events, previous.events, hasEventChanged)
  );
}

function hasSharedInputChanged(state: AppState, previous: AppState): boolean {
  return (
    state.today !== previous.today ||
    selectIsPro(state) !== selectIsPro(previous) ||
    selectLanguage(state) !== selectLanguage(previous) ||
    hasChangedItem(
      state.data.companies,
      previous.data.companies,
      hasCompanyChanged,
    )
  );
}

/** The reconcilers whose plan can differ between `previous` and `state`. It runs before the paint, so it builds no plan. */
export function listAffectedReconcilers(
  state: AppState,
  previous: AppState,
): ReconcilerName[] {
  if (hasSharedInputChanged(state, previous)) {
    return RECONCILER_NAMES;
  }
  const { settings } = state.data;
  const previousSettings = previous.data.settings;
  const isAffected: Record<ReconcilerName, boolean> = {
    reminders:
      settings.notifyHour !== previousSettings.notifyHour ||
      settings.reminderOffsets !== previousSettings.reminderOffsets,
    calendar: settings.calendarSync !== previousSettings.calendarSync,
    widget: false,
  };
  return RECONCILER_NAMES.filter(name => isAffected[name]);
}
