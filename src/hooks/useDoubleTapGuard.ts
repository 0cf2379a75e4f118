import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { isDoubleTap, type Tap } from '../domain/doubleTap';

type PressHandler = (event: GestureResponderEvent) => void;

// Shared by all controls, since the two taps of a double tap can land on different screens.
let lastPress: (Tap & { controlKey: string }) | null = null;

/**
 * Returns `onPress`, guarded against the second tap of a double tap that began on another control.
 * A first tap often puts a new control under the finger: a sheet's confirm button, the next row,
 * Undo. A control whose `label` changed counts as another one; repeated presses of one control pass.
 */
export function useDoubleTapGuard(
  label: string,
  onPress: PressHandler | null | undefined,
): PressHandler {
  const controlKey = useId() + label;
  return event => {
    const { pageX: x, pageY: y } = event.nativeEvent;
    const press = { controlKey, x, y, timeMs: event.timeStamp };
    const isMisdirected =
      lastPress !== null &&
      lastPress.controlKey !== controlKey &&
      isDoubleTap(lastPress, press);
    if (!isMisdirected) {
      lastPress = press;
      onPress?.(event);
    }
  };
}
