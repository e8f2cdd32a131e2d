import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { QuotesIcon } from 'phosphor-react-native/src/icons/Quotes';
import { memo } from 'react';
import { View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { formatCount } from '../../ui/format';
import { createStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { BlockText } from './BlockText';
import type { BodyBlock, QuoteToggleBlock } from './bodyBlock';
import { isRightToLeft } from './isRightToLeft';
import { BLOCK_GAP, QuoteBars } from './QuoteBars';

interface BodyBlockViewProps {
  block: BodyBlock;
  onToggleQuote(key: string): void;
  onLinkPress(url: string): void;
}

function getToggleLabel({ state, lineCount }: QuoteToggleBlock): string {
  if (state === 'expanded') return 'Hide quoted lines';
  return formatCount(lineCount, state === 'folded' ? 'quoted line' : 'more quoted line');
}

/** One row of an article's body. It includes the gap above it, so its list needs no separator. */
export const BodyBlockView = memo(function BodyBlockView({
  block,
  onToggleQuote,
  onLinkPress,
}: BodyBlockViewProps) {
  const styles = useStyles();
  const gapStyle = block.gapDepth !== null && styles.gap;
  if (block.kind === 'quoteToggle') {
    const isExpanded = block.state === 'expanded';
    return (
      <Touchable
        aria-expanded={isExpanded}
        hitSlop={10}
        style={[styles.toggle, gapStyle]}
        onPress={() => onToggleQuote(block.key)}
      >
        <Chip
          label={getToggleLabel(block)}
          tone="blue"
          icon={QuotesIcon}
          iconWeight="fill"
          trailingIcon={isExpanded ? CaretUpIcon : undefined}
        />
      </Touchable>
    );
  }
  return (
    <View style={[styles.row, isRightToLeft(block.text) && styles.mirroredRow]}>
      <QuoteBars quoteDepth={block.quoteDepth} gapDepth={block.gapDepth} />
      <View style={[styles.content, gapStyle, block.hasRule && styles.rule]}>
        <BlockText block={block} onLinkPress={onLinkPress} />
      </View>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: 10 },
  mirroredRow: { flexDirection: 'row-reverse' },
  content: { flex: 1 },
  gap: { marginTop: BLOCK_GAP },
  rule: { paddingTop: BLOCK_GAP, borderTopWidth: 1, borderColor: colors.border },
  toggle: { alignSelf: 'flex-start', maxWidth: '100%' },
}));
