import { HOME_URL, PAYWALL_URL } from '../../domain/links/appLinks';
import type {
  WidgetData,
  WidgetSnapshot,
  WidgetState,
} from '../../domain/widget/widgetData';
import { listWidgetDays, type WidgetDay } from '../../domain/widget/widgetDays';
import type { ExternalText } from '../../i18n/externalText';
import { createWidgetEvent } from '../../i18n/widgetText';
import { isPro } from '../access';
import type { AppData } from '../appData';
import type { AppState, StoreCore } from '../appStore';
import { createExternalText } from './createExternalText';
import { createReconciler, type Reconciler } from './reconciler';

function getWidgetState(data: AppData, { events }: WidgetDay): WidgetState {
  // Onboarding has no Paywall to open, so a missing company comes before the lock.
  if (data.companies.length === 0) {
    return 'noCompany';
  }
  if (!isPro(data)) {
    return 'locked';
  }
  return events.length === 0 ? 'nothingDue' : 'events';
}

function createSnapshot(
  text: ExternalText,
  state: WidgetState,
  { date, events }: WidgetDay,
): WidgetSnapshot {
  const [firstEvent] = events;
  const hasOneCompany =
    firstEvent !== undefined &&
    events.every(({ companyId }) => companyId === firstEvent.companyId);
  return {
    date,
    state,
    heading: text.t('widget.heading'),
    sharedCompany: hasOneCompany ? text.getCompanyName(firstEvent) : '',
    message: state === 'events' ? '' : text.t(`widget.messages.${state}`),
    url: state === 'locked' ? PAYWALL_URL : HOME_URL,
    events: events.map(event => createWidgetEvent(text, event, date)),
  };
}

/** The document that the widgets should read. */
export function planWidgetData(state: AppState): WidgetData {
  const { data, today } = state;
  const text = createExternalText(state);
  const days = listWidgetDays(isPro(data) ? data.companies : [], today);
  return {
    snapshots: days.map(day =>
      createSnapshot(text, getWidgetState(data, day), day),
    ),
    openAppMessage: text.t('widget.messages.openApp'),
  };
}

export function createWidgetReconciler({
  services: { widgetStore, clock },
  state,
}: StoreCore): Reconciler {
  // The document cannot be read back, so every run writes it. That also repairs a stale one.
  return createReconciler(clock, ({ callDevice }) => {
    const json = JSON.stringify(planWidgetData(state.getState()));
    return callDevice(widgetStore.writeWidgetData(json));
  });
}
