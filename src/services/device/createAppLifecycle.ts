import type { AppStateStatus } from 'react-native';
import type { AppLifecycle } from '../AppLifecycle';
import { ListenerSet } from '../ListenerSet';

interface AppStateLibrary {
  addEventListener(
    type: 'change',
    listener: (state: AppStateStatus) => void,
  ): unknown;
}

export function createAppLifecycle(appState: AppStateLibrary): AppLifecycle {
  const foregroundListeners = new ListenerSet();
  const backgroundListeners = new ListenerSet();
  let wasActive: boolean | undefined;

  // iOS reports 'inactive' before 'background', and can kill the app from the switcher between them.
  appState.addEventListener('change', state => {
    const isActive = state === 'active';
    if (isActive !== wasActive) {
      wasActive = isActive;
      (isActive ? foregroundListeners : backgroundListeners).emitEvent();
    }
  });

  return {
    addForegroundListener: listener =>
      foregroundListeners.addListener(listener),
    addBackgroundListener: listener =>
      backgroundListeners.addListener(listener),
  };
}
