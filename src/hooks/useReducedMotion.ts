import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const ReducedMotionContext = createContext(false);

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}

/** Follows the system setting. `App` calls it once and provides the value. */
export function useSystemReducedMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);
  return isEnabled;
}
