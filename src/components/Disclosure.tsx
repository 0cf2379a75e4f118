import { RADIUS } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Fill } from './Row';
import { joinLabel, Touchable } from './Touchable';

interface DisclosureProps {
  title: string;
  hint?: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

/** The button that shows or hides the content below it. */
export function Disclosure({
  title,
  hint,
  isExpanded,
  onChange,
}: DisclosureProps) {
  return (
    <Touchable
      label={joinLabel(title, hint)}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={useStyles().row}
    >
      <Fill>
        <AppText color="primary" isBold>
          {title}
        </AppText>
        {hint !== undefined && (
          <AppText size="secondary" color="textSecondary">
            {hint}
          </AppText>
        )}
      </Fill>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS,
    backgroundColor: colors.tint,
  },
}));
