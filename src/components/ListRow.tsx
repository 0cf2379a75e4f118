import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GUTTER } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { SwitchIndicator } from './forms/SwitchIndicator';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Pill, type PillTone } from './Pill';
import { RowText } from './RowText';
import { joinLabel, Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  value?: string;
  isTitleBold?: boolean;
  /** Replaces the chevron with a pill. */
  badge?: { text: string; tone: PillTone };
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Makes the row a switch with this state. */
  isOn?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

/** A full-width row with an icon tile, as in Settings. */
export function ListRow({
  icon,
  title,
  subtitle,
  value,
  isTitleBold,
  badge,
  trailing,
  isOn,
  isDisabled,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const isSwitch = isOn !== undefined;
  const content = (
    <>
      <IconTile name={icon} />
      <RowText title={title} subtitle={subtitle} isTitleBold={isTitleBold} />
      {value !== undefined && (
        <AppText size="secondary" color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {badge && <Pill {...badge} />}
      {trailing}
      {isSwitch && <SwitchIndicator isOn={isOn} />}
      {onPress && !isSwitch && !trailing && !badge && (
        <Icon name="chevron-right" color="textSecondary" />
      )}
    </>
  );
  return onPress ? (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isOn}
      label={joinLabel(title, subtitle, value, badge?.text)}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  value: { maxWidth: '42%', textAlign: 'right' },
}));
