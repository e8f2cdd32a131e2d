import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../ui/theme';
import type { ColorName } from '../../ui/tokens';
import type { BodyBlock } from './bodyBlock';

/** The vertical space between paragraphs. */
export const BLOCK_GAP = 10;
const MAX_BAR_COUNT = 6;
const SHALLOW_QUOTE_COLORS = ['blue', 'green', 'amber'] as const;

/** Depths beyond 4 reuse the colour of depth 4. */
export function getQuoteColor(quoteDepth: number): ColorName {
  return SHALLOW_QUOTE_COLORS[quoteDepth - 1] ?? 'violet';
}

/** One bar per quote level. A bar that the previous block also has crosses the gap between them. */
export function QuoteBars({ quoteDepth, gapDepth }: Pick<BodyBlock, 'quoteDepth' | 'gapDepth'>) {
  const { colors } = useTheme();
  return Array.from({ length: Math.min(quoteDepth, MAX_BAR_COUNT) }, (_, index) => (
    <View
      key={index}
      testID="quote-bar"
      style={[
        styles.bar,
        { backgroundColor: colors[getQuoteColor(index + 1)] },
        gapDepth !== null && index >= gapDepth && styles.belowGap,
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  bar: { width: 3 },
  belowGap: { marginTop: BLOCK_GAP },
});
