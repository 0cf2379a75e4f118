import { StyleSheet, View, type ViewProps } from 'react-native';

interface RowProps extends ViewProps {
  gap?: number;
  isWrapping?: boolean;
}

/** Lays out its children side by side, centred vertically. */
export function Row({ gap = 8, isWrapping, style, ...props }: RowProps) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        isWrapping && styles.wrapping,
        { columnGap: gap },
        style,
      ]}
    />
  );
}

/** Takes the remaining width of a `Row`, or the remaining height of a column. */
export function Fill({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
