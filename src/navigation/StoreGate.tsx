import { useEffect, useState } from 'react';
import { AppStoreContext } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { i18n } from '../i18n/i18n';
import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import type { AppStore } from '../store/appStore';
import { loadStore, type LoadResult } from '../store/loadStore';
import { selectLanguage } from '../store/selectors';
import { startBackgroundTasks } from '../store/startBackgroundTasks';
import { RootNavigator } from './RootNavigator';

function applyLanguage(language: string): void {
  if (i18n.language !== language) {
    i18n.changeLanguage(language);
  }
}

function LoadedApp({ store }: { store: AppStore }) {
  useEffect(
    () => store.state.subscribe(state => applyLanguage(selectLanguage(state))),
    [store],
  );
  useEffect(() => startBackgroundTasks(store), [store]);
  return (
    <AppStoreContext value={store}>
      <RootNavigator />
    </AppStoreContext>
  );
}

/** Reads the stored data, then shows the app or the recovery screen. */
export function StoreGate() {
  const services = useServices();
  const [result, setResult] = useState<LoadResult>();
  const isLoading = result === undefined;

  useEffect(() => {
    if (!isLoading) {
      return;
    }
    applyLanguage(services.locale.getDeviceLanguage());
    loadStore(services).then(loaded => {
      if (loaded.status === 'ready') {
        applyLanguage(selectLanguage(loaded.store.state.getState()));
      }
      setResult(loaded);
    });
  }, [services, isLoading]);

  if (isLoading) {
    return <LaunchScreen />;
  }
  return result.status === 'ready' ? (
    <LoadedApp store={result.store} />
  ) : (
    <RecoveryScreen failure={result} onReload={() => setResult(undefined)} />
  );
}
