import { createContext, useContext } from 'react';
import {
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { darkColors, lightColors, type Colors } from '../constants/theme';

/** `App` subscribes to the system's colour scheme once, instead of every text and icon doing so. */
export const IsDarkContext = createContext(false);

export function useIsDark(): boolean {
  return useContext(IsDarkContext);
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** Builds the light and dark style sheets once, and returns a hook that picks the current one. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(defineStyles: (colors: Colors) => Styles) {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
