// Hangul, CJK and full-width forms take two columns. So does a surrogate pair, by its length.
const DOUBLE_WIDTH_CHARACTERS =
  /[\u2e80-\ua4cf\uac00-\ud7a3\uf900-\ufaff\ufe30-\ufe6f\uff01-\uff60]/g;

/** Counts the characters of `text` that the global `pattern` matches. */
export function countCharacters(text: string, pattern: RegExp): number {
  return text.length - text.replace(pattern, '').length;
}

export function countColumns(text: string): number {
  return text.length + countCharacters(text, DOUBLE_WIDTH_CHARACTERS);
}
