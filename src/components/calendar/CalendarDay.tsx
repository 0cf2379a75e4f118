import { createContext } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { RADIUS, type ColorName } from '../../constants/theme';
import { getWeekday, type IsoDate } from '../../domain/dates/isoDate';
import type { TaxEvent } from '../../domain/events/taxEvent';
import type { HolidayCalendar } from '../../domain/holidays/holidayCalendar';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatDate } from '../../i18n/dateText';
import { getLanguage, type Translator } from '../../i18n/i18n';
import { AppText } from '../AppText';
import { Dot } from '../Dot';
import { joinLabel, Touchable } from '../Touchable';

const MAX_DOT_COUNT = 4;

export interface DaySelection {
  selectedDate: IsoDate | null;
  eventsByDate?: Map<IsoDate, TaxEvent[]>;
  onSelectDate: (date: IsoDate) => void;
}

interface CalendarDayValues extends DaySelection {
  t: Translator;
  today: IsoDate;
  holidays: HolidayCalendar;
}

// The calendar library memoizes its cells, so they read everything from a context.
export const CalendarDayContext = createContext<CalendarDayValues | null>(null);
CalendarDayContext.displayName = 'CalendarDayContext';

const WEEKEND_COLORS: Record<number, ColorName> = {
  0: 'danger',
  6: 'saturday',
};

export function getWeekdayColor(
  weekday: number,
  fallback: ColorName,
): ColorName {
  return WEEKEND_COLORS[weekday] ?? fallback;
}

export function CalendarDay({ date: day }: { date?: DateData }) {
  const styles = useStyles();
  const { t, today, holidays, selectedDate, eventsByDate, onSelectDate } =
    useRequiredContext(CalendarDayContext);
  if (!day) {
    return null;
  }
  const date = day.dateString;
  const isToday = date === today;
  const isSelected = date === selectedDate;
  const holiday = holidays.getHoliday(date);
  const events = eventsByDate?.get(date) ?? [];
  const categories = [...new Set(events.map(event => event.category))];
  const dayColor = holiday
    ? 'danger'
    : getWeekdayColor(getWeekday(date), 'text');
  const number = (
    <AppText
      size="row"
      color={isSelected ? 'onAccent' : dayColor}
      isBold={isSelected || isToday}
      isCompact
    >
      {day.day}
    </AppText>
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={joinLabel(
        formatDate(t, date, 'mediumWithYear'),
        holiday?.name[getLanguage(t)],
        events.length > 0 && t('common.itemCount', { count: events.length }),
      )}
      onPress={() => onSelectDate(date)}
      style={styles.cell}
    >
      {isToday || isSelected ? (
        <View
          style={[
            styles.marker,
            isToday && styles.today,
            isSelected && styles.selected,
          ]}
        >
          {number}
        </View>
      ) : (
        number
      )}
      {categories.length > 0 && (
        <View style={styles.dots}>
          {categories.slice(0, MAX_DOT_COUNT).map(category => (
            <Dot key={category} color={category} size={6} />
          ))}
        </View>
      )}
    </Touchable>
  );
}

export const DAY_HEIGHT = 45;

const MARKER_SIZE = 34;

const useStyles = createThemedStyles(colors => ({
  cell: {
    alignSelf: 'stretch',
    minWidth: 0,
    height: DAY_HEIGHT,
    paddingBottom: DAY_HEIGHT - MARKER_SIZE,
    alignItems: 'center',
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  today: { borderWidth: 1.5, borderColor: colors.primary },
  selected: { backgroundColor: colors.accent },
  dots: { position: 'absolute', bottom: 3, flexDirection: 'row', gap: 2 },
}));
