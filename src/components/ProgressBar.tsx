import { useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useServices } from '../hooks/useServices';
import { useColors } from '../hooks/useTheme';
import { useTransitionValue } from '../hooks/useTransitionValue';
import type { ColorName } from '../constants/theme';

interface ProgressBarProps {
  label: string;
  doneCount: number;
  totalCount: number;
  trackColor?: ColorName;
}

export function ProgressBar({
  label,
  doneCount,
  totalCount,
  trackColor = 'headerTrack',
}: ProgressBarProps) {
  const colors = useColors();
  const { Gradient } = useServices().views;
  const [width, setWidth] = useState(0);
  const ratio = useTransitionValue(
    totalCount === 0 ? 0 : doneCount / totalCount,
  );
  // The native driver cannot animate a width, so a full-width fill slides in from the left.
  const translateX = useMemo(
    () => ratio.interpolate({ inputRange: [0, 1], outputRange: [-width, 0] }),
    [ratio, width],
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={doneCount}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      <Animated.View
        style={[styles.track, { width, transform: [{ translateX }] }]}
      >
        <Gradient
          colors={[colors.accentLight, colors.accent]}
          style={styles.track}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: 'hidden' },
});
