import type { ReactNode } from 'react';
import { GUTTER } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface ContextStripProps {
  icon: IconName;
  label: string;
  trailingIcon?: IconName;
  onPress: () => void;
  children: ReactNode;
}

/** The pale blue picker under the top bar. */
export function ContextStrip({
  icon,
  label,
  trailingIcon = 'chevron-down',
  onPress,
  children,
}: ContextStripProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.strip}>
      <Icon name={icon} size={18} color="text" />
      <Row gap={12} isWrapping style={styles.content}>
        {children}
      </Row>
      <Icon name={trailingIcon} color="text" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    borderBottomWidth: 1,
    borderBottomColor: colors.tintBorder,
    backgroundColor: colors.tint,
  },
  content: { flex: 1, paddingVertical: 4 },
}));
