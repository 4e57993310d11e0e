import { mapValues } from 'es-toolkit';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { type Spacing, spacing } from '../../theme';

export interface FlexProps extends ViewProps {
  gap?: Spacing;
  /** Takes the parent's free space. */
  fill?: boolean;
}

export function Column({ gap = 'sm', fill, style, ...props }: FlexProps) {
  return (
    <View style={[gapStyles[gap], fill && styles.fill, style]} {...props} />
  );
}

export function Row({ wrap, style, ...props }: FlexProps & { wrap?: boolean }) {
  return <Column style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const gapStyles = StyleSheet.create(mapValues(spacing, gap => ({ gap })));
const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
