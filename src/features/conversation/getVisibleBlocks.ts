import type { BodyBlock } from '../articleBody/bodyBlock';
import { sumLineCounts } from '../articleBody/foldQuotes';

// An article is one row of the list and is mounted whole, so its size has limits.
const MAX_ARTICLE_LINE_COUNT = 120;
const MAX_ARTICLE_BLOCK_COUNT = 60;
/** Longer text after "-- " may be content, so it stays visible. */
const MAX_OMITTED_SIGNATURE_LINE_COUNT = 8;

function omitSignature(blocks: BodyBlock[]): BodyBlock[] {
  const signatureLineCount = sumLineCounts(blocks.filter(({ kind }) => kind === 'signature'));
  const hasText = blocks.some(({ kind, quoteDepth }) => kind === 'text' && quoteDepth === 0);
  if (!hasText || signatureLineCount > MAX_OMITTED_SIGNATURE_LINE_COUNT) return blocks;
  return blocks.filter(({ kind }) => kind !== 'signature');
}

/** Returns the blocks that a conversation shows of one article, and the length of the remainder. */
export function getVisibleBlocks(allBlocks: BodyBlock[]) {
  const blocks = omitSignature(allBlocks);
  const visibleBlocks: BodyBlock[] = [];
  let lineCount = 0;
  for (const block of blocks.slice(0, MAX_ARTICLE_BLOCK_COUNT)) {
    if (lineCount >= MAX_ARTICLE_LINE_COUNT) break;
    visibleBlocks.push(block);
    if (block.kind !== 'quoteToggle') lineCount += block.lineCount;
  }
  return { visibleBlocks, remainingLineCount: sumLineCounts(blocks.slice(visibleBlocks.length)) };
}
