import type { NumberRange } from '../../primitives/numberRange';
import { mergeRanges } from '../../primitives/rangeSets';
import { splitIntoSlices } from '../../primitives/splitIntoSlices';
import type { NewsrcEntry } from '../../sync/newsrcEntries';

// The UTF-8 byte order mark, decoded or as bytes.
const BYTE_ORDER_MARK = /^(?:\ufeff|\xef\xbb\xbf)/;
// An argument of an NNTP command has at most 497 bytes (RFC 3977, section 3.1).
const GROUP_PREFIX = /^([^\0-\x20\x7f:!,"]{1,497})[ \t]*([:!])/;
const RANGE = /^(\d{1,16})(?:[ \t]*-[ \t]*(\d{1,16}))?$/;
// rn and Gnus keep an "options" line, which indented lines continue.
const OPTIONS_PREFIX = /^options(?:[ \t]|$)/;
const INDENTATION = /^[ \t]/;

export class NewsrcSyntaxError extends Error {
  constructor(
    readonly lineNumber: number,
    readonly line: string,
  ) {
    super(`Invalid .newsrc line ${lineNumber}: expected a group name, ":" or "!", and ranges`);
    this.name = 'NewsrcSyntaxError';
  }
}

function parseRange(text: string): NumberRange | null {
  const match = RANGE.exec(text);
  if (!match) return null;
  const low = Number(match[1]);
  const high = Number(match[2] ?? low);
  // Readers write "1-0" or "0" for an empty range. Article numbers start at 1.
  return Number.isSafeInteger(high) && high >= low - 1 ? { low: Math.max(low, 1), high } : null;
}

/** Returns the merged ranges, or null when `text` has an invalid one. */
function parseRangeList(text: string): NumberRange[] | null {
  const ranges = text
    .split(',')
    .map((item) => item.trim())
    .filter((item) => item !== '')
    .map(parseRange);
  return ranges.every((range) => range !== null) ? mergeRanges(ranges) : null;
}

/** Returns null when `line` is not a group line. The ranges may overlap. */
function parseGroupLine(line: string): NewsrcEntry | null {
  const [prefix, name, mark] = GROUP_PREFIX.exec(line) ?? [];
  if (!prefix || !name) return null;
  const readRanges = splitIntoSlices(line.slice(prefix.length), ',').flatMap(parseRangeList);
  if (!readRanges.every((range) => range !== null)) return null;
  return { name, isSubscribed: mark === ':', readRanges };
}

/**
 * Parses lines such as "comp.lang.c: 1-40,42". Names are returned as they stand, so `text` may be a
 * ByteString. The lines of a repeated group are merged. Throws NewsrcSyntaxError for other lines.
 */
export function parseNewsrc(text: string): NewsrcEntry[] {
  const entriesByName = new Map<string, NewsrcEntry>();
  const lines = text.replace(BYTE_ORDER_MARK, '').split(/\r\n|\r|\n/);
  let isInOptions = false;

  for (const [lineIndex, line] of lines.entries()) {
    const content = line.trim();
    if (content === '' || content.startsWith('#')) continue;
    const entry = parseGroupLine(content);
    if (!entry) {
      isInOptions = OPTIONS_PREFIX.test(content) || (isInOptions && INDENTATION.test(line));
      if (isInOptions) continue;
      throw new NewsrcSyntaxError(lineIndex + 1, content);
    }
    isInOptions = false;
    const earlierEntry = entriesByName.get(entry.name);
    if (earlierEntry) {
      earlierEntry.isSubscribed ||= entry.isSubscribed;
      for (const range of entry.readRanges) earlierEntry.readRanges.push(range);
    } else {
      entriesByName.set(entry.name, entry);
    }
  }
  return Array.from(entriesByName.values(), (entry) => ({
    ...entry,
    readRanges: mergeRanges(entry.readRanges),
  }));
}
