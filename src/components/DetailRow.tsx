import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Row } from './Row';

interface DetailRowProps {
  label: string;
  /** A string is drawn as right-aligned text. */
  children: ReactNode;
  isBold?: boolean;
}

/** A label and its value, for a divided `Card`. */
export function DetailRow({ label, children, isBold }: DetailRowProps) {
  return (
    <Row gap={16} style={styles.row}>
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.value}>
        {typeof children === 'string' ? (
          <AppText isBold={isBold} style={styles.valueText}>
            {children}
          </AppText>
        ) : (
          children
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40 },
  label: { maxWidth: '55%', paddingVertical: 8 },
  value: { flex: 1, alignItems: 'flex-end' },
  valueText: { paddingVertical: 8, textAlign: 'right' },
});
