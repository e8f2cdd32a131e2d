const LOW_SURROGATE_AT_START = /^[\uDC00-\uDFFF]/;

/** Starts `text` with an ellipsis and at most `maxContextLength` characters before `matchIndex`. */
export function trimBeforeMatch(text: string, matchIndex: number, maxContextLength: number) {
  const contextIndex = matchIndex - maxContextLength;
  if (contextIndex <= 0) return text;
  const firstWordOffset = text.slice(contextIndex, matchIndex).indexOf(' ') + 1;
  return `…${text.slice(contextIndex + firstWordOffset).replace(LOW_SURROGATE_AT_START, '')}`;
}
