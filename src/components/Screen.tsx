import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  View,
  type ScrollViewInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { FormScrollView } from './FormScrollView';
import { Fill } from './Row';
import { ToastHost } from './toast/ToastHost';

function FocusedToastHost() {
  return useIsFocused() ? <ToastHost /> : null;
}

interface ScreenProps {
  header?: ReactNode;
  /** Buttons on a white bar that stays above the keyboard. */
  footer?: ReactNode;
  /** An edge-to-edge `SummaryBar` above the tabs. */
  summary?: ReactNode;
  background?: 'background' | 'surface';
  children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard avoidance and the toast. */
export function Screen({
  header,
  footer,
  summary,
  background = 'background',
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      // Android is edge-to-edge, so it does not resize the window either.
      behavior="padding"
      // The keyboard covers the bottom inset, which the screen already leaves empty.
      keyboardVerticalOffset={-bottomInset}
      style={styles[background]}
    >
      {header}
      <Fill>
        {children}
        <FocusedToastHost />
      </Fill>
      {summary}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + 12 }]}>
          {footer}
        </View>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardAvoidingView>
  );
}

interface ScrollContentProps {
  /** Omits the gutter and the gaps, for full-width rows. */
  isEdgeToEdge?: boolean;
  ref?: Ref<ScrollViewInstance>;
  children: ReactNode;
}

export function ScrollContent({
  isEdgeToEdge,
  ref,
  children,
}: ScrollContentProps) {
  const styles = useStyles();
  return (
    <FormScrollView
      ref={ref}
      contentContainerStyle={[styles.content, !isEdgeToEdge && styles.padded]}
    >
      {children}
    </FormScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: { flex: 1, backgroundColor: colors.background },
  surface: { flex: 1, backgroundColor: colors.surface },
  footer: {
    gap: 8,
    paddingTop: 12,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1, paddingBottom: 24 },
  padded: { gap: 16, paddingHorizontal: GUTTER, paddingTop: GUTTER },
}));
