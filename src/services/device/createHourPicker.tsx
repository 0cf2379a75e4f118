import type {
  DateTimePickerAndroid,
  IOSNativeProps,
} from '@react-native-community/datetimepicker';
import { useEffect, useRef, useState, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import type { HourPickerProps } from '../NativeViews';

/** Neither platform has an hour-only picker; this is the largest interval that they accept. */
const MINUTE_INTERVAL = 30;

/** The fixed day avoids a daylight saving transition, on which an hour can be missing. */
function createTime(hour: number): Date {
  return new Date(2001, 0, 1, hour);
}

/** An inline spinner, for iOS. */
export function createHourSpinner(
  DateTimePicker: ComponentType<IOSNativeProps>,
): ComponentType<HourPickerProps> {
  return function HourSpinner({
    hour,
    language,
    accessibilityLabel,
    onChangeHour,
  }: HourPickerProps) {
    const [resetCount, setResetCount] = useState(0);

    function handleValueChange(_event: unknown, time: Date): void {
      if (time.getMinutes() !== 0) {
        // `value` does not change, so only a remount returns the minute wheel to 00.
        setResetCount(count => count + 1);
      }
      onChangeHour(time.getHours());
    }

    return (
      <DateTimePicker
        key={resetCount}
        mode="time"
        display="spinner"
        value={createTime(hour)}
        minuteInterval={MINUTE_INTERVAL}
        locale={language}
        accessibilityLabel={accessibilityLabel}
        onValueChange={handleValueChange}
        style={styles.spinner}
      />
    );
  };
}

/** A system dialog that opens on mount, for Android. */
export function createHourDialog(
  dialog: typeof DateTimePickerAndroid,
): ComponentType<HourPickerProps> {
  return function HourDialog(props: HourPickerProps) {
    // The library's component reopens the dialog whenever a callback or the value changes.
    const latestProps = useRef(props);
    useEffect(() => {
      latestProps.current = props;
    });

    useEffect(() => {
      const reportDismissal = () => latestProps.current.onDismiss();
      dialog.open({
        mode: 'time',
        display: 'spinner',
        is24Hour: true,
        value: createTime(latestProps.current.hour),
        minuteInterval: MINUTE_INTERVAL,
        onValueChange(_event, time) {
          latestProps.current.onChangeHour(time.getHours());
          reportDismissal();
        },
        onDismiss: reportDismissal,
        onError: reportDismissal,
      });
      return () => {
        dialog.dismiss('time');
      };
    }, []);

    return null;
  };
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
