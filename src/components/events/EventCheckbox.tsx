import { Animated, StyleSheet } from 'react-native';
import type { TaxEvent } from '../../domain/events/taxEvent';
import { useEventToggle } from '../../hooks/useEventToggle';
import { useTransitionValue } from '../../hooks/useTransitionValue';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function EventCheckbox({
  event,
  label,
}: {
  event: TaxEvent;
  label: string;
}) {
  const toggleEvent = useEventToggle();
  const isDone = event.status === 'done';
  const scale = useTransitionValue(isDone ? 1 : 0).interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 1.3, 1],
  });
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      label={label}
      onPress={() => toggleEvent(event)}
      style={styles.target}
    >
      <Animated.View style={{ transform: [{ scale }] }}>
        <Icon
          name={isDone ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isDone ? 'success' : 'textSecondary'}
        />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: 52, alignItems: 'center', paddingLeft: 4 },
});
