import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface FootnoteProps {
  icon: IconName;
  text: string;
  isCentered?: boolean;
}

export function Footnote({ icon, text, isCentered }: FootnoteProps) {
  return (
    <Row gap={4} style={isCentered && styles.centered}>
      <Icon name={icon} size={16} color="textSecondary" />
      <AppText size="secondary" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
