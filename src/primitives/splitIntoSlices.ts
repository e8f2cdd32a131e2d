const MIN_SLICE_LENGTH = 64 * 1024;

/**
 * Splits `text` at one `separator` about every 64 KB. Splitting or replacing slice by slice bounds
 * the temporary objects, which for very short lines take many times the size of the text.
 */
export function splitIntoSlices(text: string, separator: string): string[] {
  const slices: string[] = [];
  let offset = 0;
  let endOffset = text.indexOf(separator, MIN_SLICE_LENGTH);
  while (endOffset !== -1) {
    slices.push(text.slice(offset, endOffset));
    offset = endOffset + separator.length;
    endOffset = text.indexOf(separator, offset + MIN_SLICE_LENGTH);
  }
  slices.push(text.slice(offset));
  return slices;
}
