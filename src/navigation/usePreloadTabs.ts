import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';

const PRELOADS = [
  { name: 'Schedule', delayMs: 600 },
  { name: 'Calendar', delayMs: 1200 },
];

/** Mounts the two slowest tabs one at a time, while the user reads Home. */
export function usePreloadTabs(
  navigation: BottomTabBarProps['navigation'],
): void {
  const { clock } = useServices();
  useEffect(() => {
    const cancelFunctions = PRELOADS.map(({ name, delayMs }) =>
      clock.setTimer(() => navigation.preload(name), delayMs),
    );
    return () => cancelFunctions.forEach(cancelTimer => cancelTimer());
  }, [clock, navigation]);
}
