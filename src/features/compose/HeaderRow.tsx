import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_MAX_SCALE, Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { GUTTER } from '../../ui/tokens';

const LABEL_WIDTHS = { regular: 64, wide: 94 };

interface HeaderRowProps {
  label: string;
  /** Set on every row of a card, so that its inputs start in one column. */
  hasWideLabel?: boolean;
  errorMessage?: string;
  trailing?: ReactNode;
  children: ReactNode;
}

/** One row of the header card: the label, the input beside it and its error below. */
export function HeaderRow(props: HeaderRowProps) {
  const { label, hasWideLabel, errorMessage, trailing, children } = props;
  const labelScale = useTheme().isLargeText ? CONTROL_MAX_SCALE : 1;
  const minWidth = LABEL_WIDTHS[hasWideLabel ? 'wide' : 'regular'] * labelScale;
  return (
    <View>
      <View style={styles.row}>
        <View style={[styles.firstLine, styles.label, { minWidth }]}>
          <Text
            variant="secondary"
            color={errorMessage ? 'red' : 'muted'}
            maxScale={CONTROL_MAX_SCALE}
          >
            {label}
          </Text>
        </View>
        <View style={styles.input}>{children}</View>
        <View style={styles.firstLine}>{trailing}</View>
      </View>
      {errorMessage !== undefined && (
        <Text
          variant="metadata"
          color="red"
          maxScale={CONTROL_MAX_SCALE}
          aria-live="polite"
          style={styles.error}
        >
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: GUTTER, paddingRight: 4 },
  // Stays beside the first line when the chips of a group list wrap.
  firstLine: { justifyContent: 'center', minWidth: 12, height: 48 },
  label: { paddingRight: 12 },
  input: { flex: 1 },
  error: { marginTop: -6, paddingHorizontal: GUTTER, paddingBottom: 10 },
});
