import { Animated, View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { useTransitionValue } from '../../hooks/useTransitionValue';

const THUMB_TRAVEL = 18;

/** The look of a switch. The whole row around it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const translateX = useTransitionValue(isOn ? THUMB_TRAVEL : 0);
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[
          styles.thumb,
          isOn && styles.thumbOn,
          { transform: [{ translateX }] },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 46,
    height: 28,
    padding: 2,
    borderRadius: 14,
    backgroundColor: colors.switchTrack,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.onHeader,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
