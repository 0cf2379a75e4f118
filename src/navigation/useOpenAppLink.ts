import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppLink } from '../domain/links/appLinks';
import { useAppStore } from '../hooks/useAppStore';
import { usePaywall } from '../hooks/usePaywall';
import { useToast } from '../hooks/useToast';
import { isPro } from '../store/access';
import { switchCompany } from '../store/actions/selectionActions';
import { createId } from '../store/createId';
import { findEvent } from '../store/selectors';
import type { RootParamList } from './routes';

export type ScreenLink = Exclude<AppLink, { type: 'invoiceReturn' }>;

interface EventRoute {
  key: string;
  name: 'EventDetail';
  params: RootParamList['EventDetail'];
}

/** Returns a function that shows the screen of a link. During onboarding it never navigates. */
export function useOpenAppLink(): (link: ScreenLink) => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useContext(NavigationContainerRefContext);
  const showToast = useToast();
  const { openPaywall } = usePaywall();
  const pendingSelection = useRef<{ routeKey: string; companyId: string }>(
    null,
  );

  // The company is selected only once its event shows, since the user may choose to stay on a form.
  useEffect(
    () =>
      navigation?.addListener('state', () => {
        const selection = pendingSelection.current;
        if (
          selection &&
          selection.routeKey === navigation.getCurrentRoute()?.key
        ) {
          pendingSelection.current = null;
          switchCompany(store, selection.companyId);
        }
      }),
    [navigation, store],
  );

  /**
   * One action, so that a form with unsaved input can block it whole and repeat it after asking.
   * The tabs keep their key, and with it their state.
   */
  function resetToHome(...routesAboveHome: EventRoute[]) {
    const state = navigation?.getRootState();
    const tabsRoute = state?.routes.find(({ name }) => name === 'Tabs');
    if (state && tabsRoute) {
      navigation?.reset({
        ...state,
        index: routesAboveHome.length,
        routes: [
          { ...tabsRoute, params: { screen: 'Home' } },
          ...routesAboveHome,
        ],
      });
    }
  }

  function openEvent(eventId: string) {
    const event = findEvent(store.state.getState().data, eventId);
    if (!event) {
      resetToHome();
      showToast({ tone: 'info', message: t('invoice.eventNotFound') });
      return;
    }
    const routeKey = `EventDetail-${createId(store.services.clock)}`;
    pendingSelection.current = { routeKey, companyId: event.companyId };
    resetToHome({ key: routeKey, name: 'EventDetail', params: { eventId } });
  }

  return function openAppLink(link) {
    const { data } = store.state.getState();
    if (link.type === 'event') {
      openEvent(link.eventId);
    } else if (link.type === 'home' || isPro(data)) {
      resetToHome();
    } else if (data.companies.length > 0) {
      openPaywall('widget');
    }
  };
}
