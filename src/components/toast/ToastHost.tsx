import { useEffect, useId } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { GUTTER, RADIUS } from '../../constants/theme';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useColors } from '../../hooks/useTheme';
import { ToastContext, type Toast } from '../../hooks/useToast';
import { useTransitionValue } from '../../hooks/useTransitionValue';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const TONE_ICONS = {
  success: { name: 'check-circle', color: 'toastSuccess' },
  error: { name: 'alert-circle', color: 'toastDanger' },
  info: { name: 'information', color: 'onHeaderSecondary' },
} as const;

function ToastView({ toast, onHide }: { toast: Toast; onHide: () => void }) {
  const { tone, message, action } = toast;
  const backgroundColor = useColors().toast;
  const opacity = useTransitionValue(1, 0);
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(toast.message),
    [toast],
  );
  return (
    <Animated.View
      role="status"
      style={[styles.toast, { backgroundColor, opacity }]}
    >
      <Icon {...TONE_ICONS[tone]} size={18} />
      <AppText color="onToast" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            onHide();
            action.onPress();
          }}
        >
          <AppText color="accent" isBold isCentered>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

/** Draws the current toast at the bottom of its parent, unless a host that mounted later does. */
export function ToastHost() {
  const store = useRequiredContext(ToastContext);
  const hostId = useId();
  const toast = useStore(store, state =>
    state.hostIds.at(-1) === hostId ? state.toast : null,
  );

  useEffect(() => {
    store.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      store.setState(({ hostIds }) => ({
        hostIds: hostIds.filter(id => id !== hostId),
      }));
  }, [store, hostId]);

  return (
    toast && (
      <View style={styles.host}>
        <ToastView toast={toast} onHide={store.getState().hideToast} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: GUTTER, right: GUTTER, bottom: 12 },
  toast: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: RADIUS,
  },
  message: { flex: 1, paddingVertical: 10 },
});
