import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../styles/tokens/spacing';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the remaining space of the parent. */
  fills?: boolean;
}

const GAPS = { ...space, none: 0 };

export function Column({ gap = 'sm', fills, style, ...viewProps }: LayoutProps) {
  return <View style={[{ gap: GAPS[gap] }, fills && styles.fills, style]} {...viewProps} />;
}

export function Row({ wraps, style, ...layoutProps }: LayoutProps & { wraps?: boolean }) {
  return <Column style={[styles.row, wraps && styles.wraps, style]} {...layoutProps} />;
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
});
