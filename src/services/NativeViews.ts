import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Language } from '../domain/language';

export interface GradientProps {
  /** From left to right. */
  colors: [string, string];
  style: StyleProp<ViewStyle>;
}

/** An inline control for a whole hour, 0 to 23. */
export interface HourPickerProps {
  hour: number;
  language: Language;
  accessibilityLabel: string;
  onChangeHour: (hour: number) => void;
  /** Called when the picker is a system dialog and that dialog has closed. */
  onDismiss: () => void;
}

/** The views that only a phone can draw. */
export interface NativeViews {
  Gradient: ComponentType<GradientProps>;
  HourPicker: ComponentType<HourPickerProps>;
}
