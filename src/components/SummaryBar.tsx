import { GUTTER } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { joinLabel, Touchable } from './Touchable';

interface SummaryBarProps {
  title: string;
  value: string;
  onPress: () => void;
}

/** The navy link above the tabs. */
export function SummaryBar({ title, value, onPress }: SummaryBarProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={joinLabel(title, value)}
      onPress={onPress}
      style={styles.bar}
    >
      <Row gap={14} isWrapping style={styles.content}>
        <AppText isCompact color="onHeader" isBold>
          {title}
        </AppText>
        <AppText isCompact color="onHeader" isBold>
          {value}
        </AppText>
      </Row>
      <Icon name="chevron-right" color="onHeader" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GUTTER,
    backgroundColor: colors.header,
  },
  content: { flex: 1, paddingVertical: 4 },
}));
