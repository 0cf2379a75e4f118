import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IsoDate } from '../../domain/dates/isoDate';
import { getMonth } from '../../domain/dates/month';
import { useToday } from '../../hooks/useAppStore';
import { formatDate } from '../../i18n/dateText';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { MonthCalendar } from '../calendar/MonthCalendar';
import { Icon } from '../Icon';
import { Fill } from '../Row';
import { Sheet } from '../Sheet';
import { joinLabel, Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './inputStyles';

interface DateFieldProps extends FieldProps {
  value: IsoDate | null;
  onChange: (date: IsoDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
  /** The month that opens while `value` is null. The default is today's. */
  initialDate?: IsoDate;
}

function DatePickerSheet({
  label,
  value,
  initialDate,
  onChange,
  onClear,
  onClose,
}: DateFieldProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(value ?? initialDate ?? today));

  function selectDate(date: IsoDate) {
    onChange(date);
    onClose();
  }

  function clearDate() {
    onClear?.();
    onClose();
  }

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={
        onClear && value !== null ? (
          <Button
            label={t('common.datePicker.clear')}
            variant="dangerText"
            onPress={clearDate}
          />
        ) : (
          <Button label={t('common.cancel')} variant="text" onPress={onClose} />
        )
      }
    >
      <MonthCalendar
        isPicker
        month={month}
        selectedDate={value}
        onChangeMonth={setMonth}
        onSelectDate={selectDate}
      />
    </Sheet>
  );
}

/** A date that is picked in a calendar sheet. */
export function DateField(props: DateFieldProps) {
  const { label, help, error, value } = props;
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text =
    value === null
      ? t('common.datePicker.placeholder')
      : formatDate(t, value, 'mediumWithYear');
  return (
    <Field label={label} help={help} error={error}>
      <Touchable
        label={joinLabel(label, text)}
        onPress={() => setIsPickerOpen(true)}
        style={[
          inputStyles.box,
          styles.row,
          Boolean(error) && inputStyles.invalid,
        ]}
      >
        <Fill>
          <AppText size="row" color={value === null ? 'textSecondary' : 'text'}>
            {text}
          </AppText>
        </Fill>
        <Icon name="calendar" color="textSecondary" />
      </Touchable>
      {isPickerOpen && (
        <DatePickerSheet {...props} onClose={() => setIsPickerOpen(false)} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
