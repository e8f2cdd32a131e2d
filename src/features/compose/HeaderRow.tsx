import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_MAX_SCALE, Text } from '../../ui/Text';
import { GUTTER } from '../../ui/tokens';

interface HeaderRowProps {
  label: string;
  errorMessage?: string;
  trailing?: ReactNode;
  children: ReactNode;
}

/** One row of the header card: the label, the input beside it and its error below. */
export function HeaderRow({ label, errorMessage, trailing, children }: HeaderRowProps) {
  return (
    <View>
      <View style={styles.row}>
        <Text variant="secondary" color="muted" maxScale={CONTROL_MAX_SCALE} style={styles.label}>
          {label}
        </Text>
        <View style={styles.input}>{children}</View>
        {trailing}
      </View>
      {errorMessage !== undefined && (
        <Text variant="metadata" color="red" aria-live="polite" style={styles.error}>
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 4 },
  label: { minWidth: 64, paddingRight: 12 },
  input: { flex: 1 },
  error: { paddingHorizontal: GUTTER, paddingBottom: 10 },
});
