const ZERO_WIDTH_SPACE = '\u200b';
const DOTTED_NAME = /^[\w+-]+(?:\.[\w+-]+)+$/;

/** True for a name such as a group's or a host's. */
export function isDottedName(text: string): boolean {
  return DOTTED_NAME.test(text);
}

/** Lets `name` wrap after a dot and not inside a word. */
export function insertBreaksAfterDots(name: string): string {
  return name.replaceAll('.', `.${ZERO_WIDTH_SPACE}`);
}

/** Keeps the last components of `name` that fit in `maxLength`. They are the most specific. */
export function truncateDottedName(name: string, maxLength: number): string {
  if (name.length <= maxLength) return name;
  const dotIndex = name.indexOf('.', name.length - maxLength);
  return dotIndex === -1 ? name : `…${name.slice(dotIndex + 1)}`;
}
