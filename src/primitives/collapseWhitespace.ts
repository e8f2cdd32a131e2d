/** Joins `text` into one line. NUL counts as whitespace, since expo-sqlite truncates text at it. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\0]+/g, ' ').trim();
}
