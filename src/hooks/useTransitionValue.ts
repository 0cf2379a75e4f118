import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

const DURATION_MS = 200;

/** An animated value that starts at `initialValue` and follows `target` on the native driver. */
export function useTransitionValue(
  target: number,
  initialValue = target,
): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(initialValue));
  const lastTarget = useRef(initialValue);

  useEffect(() => {
    if (lastTarget.current === target) {
      return;
    }
    lastTarget.current = target;
    if (isMotionReduced) {
      value.setValue(target);
      return;
    }
    Animated.timing(value, {
      toValue: target,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [value, target, isMotionReduced]);

  return value;
}
