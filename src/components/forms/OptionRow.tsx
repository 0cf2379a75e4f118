import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Pill } from '../Pill';
import { RowText } from '../RowText';
import { joinLabel, Touchable } from '../Touchable';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  /** A word or two in a pill at the right. */
  badge?: string;
  icon?: IconName;
  onPress: () => void;
}

/** One radio choice in a sheet. Put the choices in a divided `Card`. */
export function OptionRow({
  title,
  subtitle,
  isSelected,
  badge,
  icon,
  onPress,
}: OptionRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={joinLabel(title, subtitle, badge)}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={22}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <RowText title={title} subtitle={subtitle} isTitleBold={isSelected} />
      {badge !== undefined && <Pill text={badge} tone="info" />}
      {icon && <Icon name={icon} size={22} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },
});
