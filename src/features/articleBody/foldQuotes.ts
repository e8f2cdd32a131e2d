import type { BodyBlock, QuoteToggleBlock, TextBlock } from './bodyBlock';
import { groupAdjacent } from './groupAdjacent';
import { countWrappedLines } from './layoutBody';
import { alignToCharacter } from './splitIntoChunks';

/** `long` folds a long quote to its last lines; `all` folds every quote, with its attribution. */
type FoldScope = 'long' | 'all';

const MAX_UNFOLDED_LINE_COUNT = 8;
const TAIL_LINE_COUNT = 3;
const TAIL_LENGTH = 160;

export function sumLineCounts(blocks: BodyBlock[]): number {
  return blocks.reduce((sum, { lineCount }) => sum + lineCount, 0);
}

function getTailText({ text, isFixedWidth }: TextBlock): string {
  const lastLines = text.split('\n').slice(-TAIL_LINE_COUNT).join('\n');
  if (isFixedWidth || lastLines.length <= TAIL_LENGTH) return lastLines;
  const tail = lastLines.slice(alignToCharacter(lastLines, lastLines.length - TAIL_LENGTH));
  return `…${tail.replace(/^\S{0,30}\s+/, '')}`;
}

/** Returns the last blocks of `quote` that fit in TAIL_LINE_COUNT, or else the end of the last. */
function getTailBlocks(quote: TextBlock[]): TextBlock[] {
  const tail = quote.slice(-TAIL_LINE_COUNT);
  while (tail.length > 1 && sumLineCounts(tail) > TAIL_LINE_COUNT) tail.shift();
  return tail.map((block) => {
    if (block.lineCount <= TAIL_LINE_COUNT) return block;
    const text = getTailText(block);
    return { ...block, text, lineCount: countWrappedLines(text) };
  });
}

function foldQuote(
  quote: TextBlock[],
  scope: FoldScope,
  expandedKeys: ReadonlySet<string>,
): BodyBlock[] {
  const [firstBlock] = quote;
  const lineCount = sumLineCounts(quote.filter(({ quoteDepth }) => quoteDepth > 0));
  if (!firstBlock || (scope === 'long' && lineCount <= MAX_UNFOLDED_LINE_COUNT)) return quote;

  const key = `quote-${firstBlock.key}`;
  const tail = scope === 'long' ? getTailBlocks(quote) : [];
  const hiddenLineCount = lineCount - sumLineCounts(tail);
  if (hiddenLineCount === 0) return quote;
  const foldedState = scope === 'long' ? 'partlyFolded' : 'folded';
  const toggle: QuoteToggleBlock = {
    key,
    kind: 'quoteToggle',
    state: expandedKeys.has(key) ? 'expanded' : foldedState,
    lineCount: hiddenLineCount,
    quoteDepth: 0,
    gapDepth: firstBlock.gapDepth,
  };
  const visibleBlocks = expandedKeys.has(key) ? quote : tail;
  return [
    toggle,
    ...visibleBlocks.map((block, index) => (index === 0 ? { ...block, gapDepth: 0 } : block)),
  ];
}

/** Puts a toggle before each quote in `scope`, and folds it unless its key is in `expandedKeys`. */
export function foldQuotes(
  blocks: TextBlock[],
  scope: FoldScope,
  expandedKeys: ReadonlySet<string>,
): BodyBlock[] {
  const runs = groupAdjacent(
    blocks,
    ({ kind, quoteDepth }) => quoteDepth > 0 || (scope === 'all' && kind === 'attribution'),
  );
  return runs.flatMap(({ key: isQuote, items }) =>
    isQuote ? foldQuote(items, scope, expandedKeys) : items,
  );
}
