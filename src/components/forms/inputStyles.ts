import { RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

/** The box that text and date fields share. */
export const useInputStyles = createThemedStyles(colors => ({
  box: {
    minHeight: 48,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.tintBorder,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
