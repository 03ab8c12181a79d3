import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentColumn, space } from '../../styles/tokens/spacing';

/** Floats controls over one edge of a map. Touches between the controls reach the map. */
export function MapOverlay({
  edge,
  inset = 0,
  children,
}: {
  edge: 'top' | 'bottom';
  inset?: number;
  children: ReactNode;
}) {
  // The bottom offset clears the attribution.
  const offset = edge === 'top' ? { top: inset + space.md - 4 } : { bottom: inset + space.lg + 4 };
  return <View style={[styles.overlay, offset]}>{children}</View>;
}

export function MapOverlayRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  overlay: { ...contentColumn, position: 'absolute', gap: space.sm, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
