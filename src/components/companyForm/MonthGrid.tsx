import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatMonthName } from '../../i18n/dateText';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => index + 1);

interface MonthGridProps {
  label: string;
  value: number | null;
  onChange: (monthNumber: number) => void;
}

export function MonthGrid({ label, value, onChange }: MonthGridProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {MONTH_NUMBERS.map(monthNumber => {
        const isSelected = monthNumber === value;
        const name = formatMonthName(t, monthNumber);
        return (
          <Touchable
            key={monthNumber}
            role="radio"
            aria-checked={isSelected}
            label={name}
            onPress={() => onChange(monthNumber)}
            style={styles.cell}
          >
            <View style={[styles.month, isSelected && styles.selected]}>
              <AppText
                color={isSelected ? 'onPrimary' : 'text'}
                isBold={isSelected}
                isCentered
                isCompact
              >
                {name}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '16.66%', padding: 3 },
  month: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.tint,
  },
  selected: { backgroundColor: colors.primary },
}));
