import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Fill, Row } from '../Row';

export interface FieldProps {
  label: string;
  help?: string;
  error?: string | null;
}

interface FieldFrameProps extends FieldProps {
  /** For a field under a section title that already names it. */
  isLabelHidden?: boolean;
  trailing?: ReactNode;
  children: ReactNode;
}

/** The label above a control, and the error and help below it. */
export function Field({
  label,
  help,
  error,
  isLabelHidden,
  trailing,
  children,
}: FieldFrameProps) {
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Row>
          <Fill>
            <AppText isBold>{label}</AppText>
          </Fill>
          {trailing}
        </Row>
      )}
      {children}
      {error ? (
        <Row gap={4} role="alert" aria-live="polite">
          <Icon name="alert-circle" size={16} color="danger" />
          <Fill>
            <AppText size="secondary" color="danger" isBold>
              {error}
            </AppText>
          </Fill>
        </Row>
      ) : null}
      {help !== undefined && (
        <AppText size="secondary" color="textSecondary">
          {help}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
