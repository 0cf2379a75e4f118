import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Fill } from '../../components/Row';
import { joinLabel, Touchable } from '../../components/Touchable';
import { RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

interface PromptCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** Something on Home that waits for the user's answer. */
export function PromptCard({
  icon,
  title,
  subtitle,
  onPress,
}: PromptCardProps) {
  return (
    <Touchable
      label={joinLabel(title, subtitle)}
      onPress={onPress}
      style={useStyles().card}
    >
      <Icon name={icon} size={22} />
      <Fill>
        <AppText isBold>{title}</AppText>
        <AppText size="secondary" color="textSecondary">
          {subtitle}
        </AppText>
      </Fill>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 8,
    paddingLeft: 12,
    paddingRight: 8,
    borderRadius: RADIUS,
    backgroundColor: colors.tint,
  },
}));
