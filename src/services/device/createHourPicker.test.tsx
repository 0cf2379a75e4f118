import type {
  AndroidNativeProps,
  IOSNativeProps,
} from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { useEffect } from 'react';
import type { HourPickerProps } from '../NativeViews';
import { createHourDialog, createHourSpinner } from './createHourPicker';

function buildProps(): HourPickerProps {
  return {
    hour: 9,
    language: 'ja',
    accessibilityLabel: '通知する時刻',
    onChangeHour: jest.fn(),
    onDismiss: jest.fn(),
  };
}

async function pickTime(
  picker: IOSNativeProps | AndroidNativeProps | undefined,
  hour: number,
  minute: number,
) {
  const time = new Date(2001, 0, 1, hour, minute);
  const event = { nativeEvent: { timestamp: time.getTime(), utcOffset: 0 } };
  await act(async () => picker?.onValueChange?.(event, time));
}

describe('the iOS spinner', () => {
  async function renderSpinner() {
    const native = {
      props: undefined as IOSNativeProps | undefined,
      mountCount: 0,
    };
    function NativePicker(nativeProps: IOSNativeProps) {
      native.props = nativeProps;
      useEffect(() => {
        native.mountCount += 1;
      }, []);
      return null;
    }
    const HourSpinner = createHourSpinner(NativePicker);
    const props = buildProps();
    await render(<HourSpinner {...props} />);
    return { native, props };
  }

  test('shows the hour', async () => {
    const { native } = await renderSpinner();
    expect(native.props?.value.toTimeString()).toMatch(/^09:00/);
  });

  test('reports the chosen hour', async () => {
    const { native, props } = await renderSpinner();
    await pickTime(native.props, 18, 0);
    expect(props.onChangeHour).toHaveBeenCalledWith(18);
  });

  test('resets the wheel after a half hour is chosen', async () => {
    const { native } = await renderSpinner();
    await pickTime(native.props, 9, 30);
    expect(native.mountCount).toBe(2);
  });
});

describe('the Android dialog', () => {
  async function renderDialog() {
    const dialog = {
      open: jest.fn<void, [AndroidNativeProps]>(),
      dismiss: jest.fn(async () => true),
    };
    const HourDialog = createHourDialog(dialog);
    const props = buildProps();
    const view = await render(<HourDialog {...props} />);
    return {
      dialog,
      HourDialog,
      props,
      view,
      options: dialog.open.mock.calls[0]?.[0],
    };
  }

  test('reports the whole hour and the dismissal', async () => {
    const { options, props } = await renderDialog();
    await pickTime(options, 18, 30);
    expect(props.onChangeHour).toHaveBeenCalledWith(18);
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('reports only the dismissal when cancelled', async () => {
    const { options, props } = await renderDialog();
    options?.onDismiss?.();
    expect(props.onChangeHour).not.toHaveBeenCalled();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('does not reopen when its props change', async () => {
    const { dialog, HourDialog, view } = await renderDialog();
    await view.rerender(<HourDialog {...buildProps()} hour={18} />);
    expect(dialog.open).toHaveBeenCalledTimes(1);
  });

  test('calls the latest callback', async () => {
    const { options, HourDialog, view } = await renderDialog();
    const latestProps = buildProps();
    await view.rerender(<HourDialog {...latestProps} />);
    await pickTime(options, 7, 0);
    expect(latestProps.onChangeHour).toHaveBeenCalledWith(7);
  });

  test('closes on unmount', async () => {
    const { dialog, view } = await renderDialog();
    await view.unmount();
    expect(dialog.dismiss).toHaveBeenCalledWith('time');
  });
});
