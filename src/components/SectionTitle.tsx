import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface SectionTitleProps {
  title: string;
  icon?: IconName;
  /** At the right. A string is drawn as secondary text. */
  trailing?: ReactNode;
  /** Adds the gutter and the height of a heading between full-width rows. */
  isListHeader?: boolean;
}

export function SectionTitle({
  title,
  icon,
  trailing,
  isListHeader,
}: SectionTitleProps) {
  return (
    <Row isWrapping style={isListHeader && styles.listHeader}>
      <Row style={styles.heading}>
        {icon && <Icon name={icon} size={18} />}
        <AppText role="heading" color="primary" isBold style={styles.text}>
          {title}
        </AppText>
      </Row>
      {typeof trailing === 'string' ? (
        <AppText size="secondary" color="textSecondary" style={styles.text}>
          {trailing}
        </AppText>
      ) : (
        trailing
      )}
    </Row>
  );
}

/** A titled block of a padded screen. */
export function Section({
  children,
  ...titleProps
}: SectionTitleProps & { children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionTitle {...titleProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  listHeader: {
    minHeight: 40,
    alignContent: 'center',
    paddingHorizontal: GUTTER,
  },
  heading: { flexGrow: 1, flexShrink: 1 },
  text: { flexShrink: 1 },
  section: { gap: 8 },
});
