import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

/** A full-width block between the rows of Settings, for content that is not a row. */
export function SettingsPanel({ children }: { children: ReactNode }) {
  return <View style={useStyles().panel}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
