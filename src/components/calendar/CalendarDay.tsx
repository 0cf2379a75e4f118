import { createContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { RADIUS, type ColorName } from '../../constants/theme';
import { getWeekday, type IsoDate } from '../../domain/dates/isoDate';
import type { TaxEvent } from '../../domain/events/taxEvent';
import { useAppState, useToday } from '../../hooks/useAppStore';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatDate } from '../../i18n/dateText';
import { getLanguage } from '../../i18n/i18n';
import { AppText } from '../AppText';
import { Dot } from '../Dot';
import { Row } from '../Row';
import { joinLabel, Touchable } from '../Touchable';

const MAX_DOT_COUNT = 4;

export interface DaySelection {
  selectedDate: IsoDate | null;
  eventsByDate?: Map<IsoDate, TaxEvent[]>;
  onSelectDate: (date: IsoDate) => void;
}

// The calendar library memoizes its cells, so they read the selection from a context.
export const DaySelectionContext = createContext<DaySelection | null>(null);
DaySelectionContext.displayName = 'DaySelectionContext';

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

function DayCell({ date, dayNumber }: { date: IsoDate; dayNumber: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { selectedDate, eventsByDate, onSelectDate } =
    useRequiredContext(DaySelectionContext);
  const isToday = useToday() === date;
  const holiday = useAppState(state => state.holidays).getHoliday(date);
  const isSelected = date === selectedDate;
  const events = eventsByDate?.get(date) ?? [];
  const categories = [...new Set(events.map(event => event.category))];
  const dayColor = holiday
    ? 'danger'
    : getWeekdayColor(getWeekday(date), 'text');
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
      <View
        style={[
          styles.number,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          size="row"
          color={isSelected ? 'onAccent' : dayColor}
          isBold={isSelected || isToday}
          isCompact
        >
          {dayNumber}
        </AppText>
      </View>
      <Row gap={2} style={styles.dots}>
        {categories.slice(0, MAX_DOT_COUNT).map(category => (
          <Dot key={category} color={category} size={6} />
        ))}
      </Row>
    </Touchable>
  );
}

export function CalendarDay({ date }: { date?: DateData }) {
  return date ? <DayCell date={date.dateString} dayNumber={date.day} /> : null;
}

const useStyles = createThemedStyles(colors => ({
  cell: { alignSelf: 'stretch', minWidth: 0, alignItems: 'center' },
  number: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  today: { borderWidth: 1.5, borderColor: colors.primary },
  selected: { backgroundColor: colors.accent },
  dots: { height: 11 },
}));
