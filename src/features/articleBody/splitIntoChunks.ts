export const MAX_CHUNK_LENGTH = 4000;
export const MAX_CHUNK_LINE_COUNT = 60;
// A native text view is drawn whole, so its width needs a limit as well as its height.
const MAX_FIXED_WIDTH_LINE_LENGTH = 200;

const LOW_SURROGATE = /[\udc00-\udfff]/;

/** Moves `index` back when it would split a surrogate pair. */
export function alignToCharacter(text: string, index: number): number {
  return LOW_SURROGATE.test(text.charAt(index)) ? index - 1 : index;
}

function splitLongLine(line: string, maxLength: number): string[] {
  const parts: string[] = [];
  let start = 0;
  while (line.length - start > maxLength) {
    const spaceIndex = line.slice(start, start + maxLength).lastIndexOf(' ');
    const end = spaceIndex > 0 ? start + spaceIndex + 1 : alignToCharacter(line, start + maxLength);
    parts.push(line.slice(start, end));
    start = end;
  }
  parts.push(line.slice(start));
  return parts;
}

/** Joins `lines` into texts that are each small enough for one row of a virtualised list. */
export function splitIntoChunks(lines: string[], isFixedWidth: boolean): string[] {
  const maxLineLength = isFixedWidth ? MAX_FIXED_WIDTH_LINE_LENGTH : MAX_CHUNK_LENGTH;
  const chunks: string[][] = [];
  let chunkLength = 0;
  for (const line of lines.flatMap((longLine) => splitLongLine(longLine, maxLineLength))) {
    const chunk = chunks.at(-1);
    chunkLength += 1 + line.length;
    if (chunk && chunk.length < MAX_CHUNK_LINE_COUNT && chunkLength <= MAX_CHUNK_LENGTH) {
      chunk.push(line);
    } else {
      chunks.push([line]);
      chunkLength = line.length;
    }
  }
  return chunks.map((chunk) => chunk.join('\n'));
}
