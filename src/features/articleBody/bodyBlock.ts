interface BlockPosition {
  /** Unique within one body, and unchanged when a quote is folded or expanded. */
  key: string;
  quoteDepth: number;
  /** The number of quote bars that cross the gap above the block. Null when there is no gap. */
  gapDepth: number | null;
}

export interface TextBlock extends BlockPosition {
  kind: 'text' | 'attribution' | 'signature';
  text: string;
  /** Fixed-width text keeps its columns and scrolls horizontally; other text wraps. */
  isFixedWidth: boolean;
  /** True for the first block of the signature. */
  hasRule: boolean;
  /** The length of the text in lines of a hard-wrapped article. */
  lineCount: number;
}

/** The chip that folds or expands the quote after it. */
export interface QuoteToggleBlock extends BlockPosition {
  kind: 'quoteToggle';
  state: 'folded' | 'partlyFolded' | 'expanded';
  /** The number of quoted lines that folding hides. */
  lineCount: number;
}

export type BodyBlock = TextBlock | QuoteToggleBlock;
