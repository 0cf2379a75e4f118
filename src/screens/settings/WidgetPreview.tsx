import { useMemo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Fill } from '../../components/Row';
import { textSizes, type ColorName } from '../../constants/theme';
import type { WidgetTone } from '../../domain/widget/widgetData';
import { useAppStore } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { planWidgetData } from '../../store/reconcilers/widgetReconciler';

const WIDGET_SIZE = 156;

const COUNTDOWN_COLORS: Record<WidgetTone, ColorName> = {
  overdue: 'toastDanger',
  soon: 'accent',
  plain: 'onHeader',
};

/** The small widget as it would look today. Draws nothing if no deadline is open. */
export function WidgetPreview() {
  const styles = useStyles();
  const { state } = useAppStore();
  const event = useMemo(
    () => planWidgetData(state.getState()).snapshots[0]?.events[0],
    [state],
  );
  if (!event) {
    return null;
  }
  const color = COUNTDOWN_COLORS[event.tone];
  return (
    <View style={styles.widget}>
      <AppText size="secondary" color="onHeaderSecondary" numberOfLines={1}>
        {event.company}
      </AppText>
      <AppText color={color} isBold style={styles.countdown}>
        {event.countdownPrefix}
        <AppText size="figure" color={color} isBold>
          {event.countdownNumber}
        </AppText>
        {event.countdownSuffix}
      </AppText>
      <Fill />
      <AppText color="onHeader" isBold numberOfLines={2}>
        {event.title}
      </AppText>
      <AppText size="secondary" color="onHeaderSecondary">
        {event.longDate}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  widget: {
    alignSelf: 'center',
    width: WIDGET_SIZE,
    minHeight: WIDGET_SIZE,
    padding: 14,
    borderRadius: 22,
    backgroundColor: colors.header,
  },
  countdown: { lineHeight: textSizes.figure.lineHeight },
}));
