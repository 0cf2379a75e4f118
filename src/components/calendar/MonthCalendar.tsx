import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import {
  getDayOfMonth,
  getMonthStart,
  getYearOfMonth,
  type MonthIndex,
} from '../../domain/dates/month';
import { useAppState, useToday } from '../../hooks/useAppStore';
import { formatDate } from '../../i18n/dateText';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Fill, Row } from '../Row';
import {
  CalendarDay,
  CalendarDayContext,
  DAY_HEIGHT,
  getWeekdayColor,
  type DaySelection,
} from './CalendarDay';

const YEAR_BEFORE_REIWA = 2018;

const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthCalendarProps extends DaySelection {
  month: MonthIndex;
  onChangeMonth: (month: MonthIndex) => void;
  firstMonth?: MonthIndex;
  lastMonth?: MonthIndex;
  /** Adds arrows that move by a year, and keeps the height constant. */
  isPicker?: boolean;
}

export function MonthCalendar({
  month,
  onChangeMonth,
  firstMonth = -Infinity,
  lastMonth = Infinity,
  isPicker,
  ...selection
}: MonthCalendarProps) {
  const { t } = useTranslation();
  const today = useToday();
  const holidays = useAppState(state => state.holidays);
  const reiwaYear = getYearOfMonth(month) - YEAR_BEFORE_REIWA;
  const canMoveBy = (offset: number) =>
    firstMonth <= month + offset && month + offset <= lastMonth;

  function moveMonth(offset: number) {
    if (canMoveBy(offset)) {
      onChangeMonth(month + offset);
    }
  }

  function renderArrow(icon: IconName, label: string, offset: number) {
    return (
      <IconButton
        icon={icon}
        label={label}
        color="primary"
        isDisabled={!canMoveBy(offset)}
        onPress={() => moveMonth(offset)}
      />
    );
  }

  return (
    <View>
      <Row gap={0}>
        {isPicker &&
          renderArrow(
            'chevron-double-left',
            t('common.datePicker.previousYear'),
            -12,
          )}
        {renderArrow('chevron-left', t('common.datePicker.previousMonth'), -1)}
        <Fill>
          <AppText
            role="heading"
            isCompact
            aria-live="polite"
            size={isPicker ? 'row' : 'bar'}
            isBold
            isCentered
          >
            {formatDate(t, getMonthStart(month), 'yearMonth')}
            {!isPicker && reiwaYear > 1 && (
              <AppText size="secondary" color="textSecondary" isCompact>
                {t('formats.era', { year: reiwaYear })}
              </AppText>
            )}
          </AppText>
        </Fill>
        {renderArrow('chevron-right', t('common.datePicker.nextMonth'), 1)}
        {isPicker &&
          renderArrow(
            'chevron-double-right',
            t('common.datePicker.nextYear'),
            12,
          )}
      </Row>
      <Row gap={0} aria-hidden style={styles.weekdays}>
        {t('formats.weekdays', { returnObjects: true }).map((name, weekday) => (
          <Fill key={name}>
            <AppText
              size="secondary"
              color={getWeekdayColor(weekday, 'textSecondary')}
              isCentered
              isCompact
            >
              {name}
            </AppText>
          </Fill>
        ))}
      </Row>
      <CalendarDayContext value={{ ...selection, t, today, holidays }}>
        <Calendar
          // `current` is read only on mount. Mid-month is the same month in every time zone.
          key={month}
          current={getDayOfMonth(month, 15)}
          hideExtraDays
          enableSwipeMonths
          // A swipe calls the arrow handlers of the library's header, which stays mounted but hidden.
          headerStyle={styles.hidden}
          hideArrows
          hideDayNames
          onPressArrowLeft={() => moveMonth(-1)}
          onPressArrowRight={() => moveMonth(1)}
          dayComponent={CalendarDay}
          theme={GRID_THEME}
          style={[styles.grid, isPicker && styles.sixWeeks]}
        />
      </CalendarDayContext>
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingBottom: 4 },
  hidden: { display: 'none' },
  grid: { paddingLeft: 0, paddingRight: 0 },
  sixWeeks: { minHeight: 6 * DAY_HEIGHT },
});
