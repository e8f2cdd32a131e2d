import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from './tokens';

interface FieldGroupProps {
  /** The side that touches a list row, which has its own padding. */
  adjoiningEdge?: 'top' | 'bottom';
  children: ReactNode;
}

export function FieldGroup({ adjoiningEdge, children }: FieldGroupProps) {
  return <View style={[styles.group, adjoiningEdge && styles[adjoiningEdge]]}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 14, paddingBottom: GUTTER },
  top: { paddingTop: 0 },
  bottom: { paddingBottom: 4 },
});
