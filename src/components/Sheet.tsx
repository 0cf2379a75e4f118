import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  PanResponder,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SHEET_RADIUS } from '../constants/theme';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { useRegisterSheet } from '../hooks/useOpenSheets';
import { createThemedStyles } from '../hooks/useTheme';
import { useTransitionValue } from '../hooks/useTransitionValue';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { Fill } from './Row';
import { ToastHost } from './toast/ToastHost';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 0.8;
const ENTRY_DISTANCE = 160;

/** Returns the handlers of the drag area, and how far the sheet has been dragged down. */
function useDragToClose(onClose: () => void) {
  const [dragOffset] = useState(() => new Animated.Value(0));
  const latestOnClose = useRef(onClose);
  useEffect(() => {
    latestOnClose.current = onClose;
  });
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => dragOffset.setValue(Math.max(dy, 0)),
        onPanResponderRelease: (_, { dy, vy }) => {
          Animated.spring(dragOffset, {
            toValue: 0,
            bounciness: 0,
            useNativeDriver: true,
          }).start();
          if (dy > CLOSE_DISTANCE || vy > CLOSE_VELOCITY) {
            latestOnClose.current();
          }
        },
        onPanResponderTerminate: () => dragOffset.setValue(0),
      }),
    [dragOffset],
  );
  return { panHandlers, dragOffset };
}

interface SheetProps {
  title: string;
  /** For a sheet that draws its own heading. Screen readers still announce `title`. */
  isTitleHidden?: boolean;
  onClose: () => void;
  /** Buttons that stay visible while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * A bottom sheet, open for as long as it is mounted. iOS presents one modal at a time, so a flow
 * of several steps changes the content of one sheet instead of mounting another beside it.
 */
export function Sheet({
  title,
  isTitleHidden,
  onClose,
  footer,
  children,
}: SheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const entryProgress = useTransitionValue(1, 0);
  const { panHandlers, dragOffset } = useDragToClose(onClose);
  const translateY = useMemo(
    () =>
      Animated.add(
        entryProgress.interpolate({
          inputRange: [0, 1],
          outputRange: [ENTRY_DISTANCE, 0],
        }),
        dragOffset,
      ),
    [entryProgress, dragOffset],
  );
  const handleBackdropPress = useDoubleTapGuard(title, onClose);
  useRegisterSheet(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View style={[styles.backdrop, { opacity: entryProgress }]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Fill style={{ minHeight: insets.top + 64 }}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={handleBackdropPress}
            style={StyleSheet.absoluteFill}
          />
          <ToastHost />
        </Fill>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom + 12, transform: [{ translateY }] },
          ]}
        >
          <View {...panHandlers} style={styles.dragArea}>
            <View style={styles.handle} />
            {!isTitleHidden && (
              <AppText role="heading" size="bar" isBold>
                {title}
              </AppText>
            )}
          </View>
          <FormScrollView contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
  },
  container: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    backgroundColor: colors.surface,
  },
  dragArea: {
    gap: 14,
    paddingTop: 10,
    paddingBottom: 12,
    paddingHorizontal: GUTTER,
  },
  handle: {
    alignSelf: 'center',
    width: 48,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.tintBorder,
  },
  content: { gap: 12, paddingHorizontal: GUTTER },
  footer: { gap: 4, paddingTop: 16, paddingHorizontal: GUTTER },
}));
