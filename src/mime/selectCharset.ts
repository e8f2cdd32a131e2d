import { isAsciiCompatible } from './charsetLabels';

export interface DecodeOptions {
  defaultCharset: string;
  /** Replaces `defaultCharset` for text that declares no charset. */
  charsetOverride?: string | null;
  /** Replaces the declared charset too. */
  forcedCharset?: string | null;
}

export function selectBodyCharset(options: DecodeOptions, declaredCharset?: string): string {
  return (
    options.forcedCharset ?? declaredCharset ?? options.charsetOverride ?? options.defaultCharset
  );
}

/**
 * Selects the charset of raw 8-bit header bytes. They follow the body's label, unless that label
 * cannot describe them, as with US-ASCII and UTF-16.
 */
export function selectHeaderCharset(options: DecodeOptions, declaredCharset = 'us-ascii'): string {
  const isApplicable = isAsciiCompatible(declaredCharset) && !/ascii/i.test(declaredCharset);
  return selectBodyCharset(options, isApplicable ? declaredCharset : undefined);
}
