import { AppError } from '../../primitives/AppError';
import { MAX_GROUP_COUNT } from '../../primitives/limits';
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

// In memory a short line or range takes many times its size in the file.
const MAX_LINE_COUNT = 2 * MAX_GROUP_COUNT;
const MAX_RANGE_COUNT = 3_000_000;
// A group takes about as much memory as this many ranges.
const RANGE_COUNT_PER_GROUP = 4;

export class NewsrcSyntaxError extends Error {
  constructor(
    readonly lineNumber: number,
    readonly line: string,
  ) {
    super(`Invalid .newsrc line ${lineNumber}: expected a group name, ":" or "!", and ranges`);
    this.name = 'NewsrcSyntaxError';
  }
}

function assertWithinLimit(itemName: string, count: number, maxCount: number): void {
  if (count > maxCount) {
    throw new AppError('limitExceeded', `.newsrc ${itemName} count exceeds ${maxCount}`);
  }
}

function countCommas(text: string): number {
  let commaCount = 0;
  for (let offset = text.indexOf(','); offset !== -1; offset = text.indexOf(',', offset + 1)) {
    commaCount++;
  }
  return commaCount;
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

/** Returns null when `line` is not a group line. */
function parseGroupLine(line: string): NewsrcEntry | null {
  const [prefix, name, mark] = GROUP_PREFIX.exec(line) ?? [];
  if (!prefix || !name) return null;
  const readRanges = splitIntoSlices(line.slice(prefix.length), ',').flatMap(parseRangeList);
  if (!readRanges.every((range) => range !== null)) return null;
  return { name, isSubscribed: mark === ':', readRanges: mergeRanges(readRanges) };
}

/**
 * Parses lines such as "comp.lang.c: 1-40,42". Names are returned as they stand, so `text` may be a
 * ByteString. The lines of a repeated group are merged. Throws NewsrcSyntaxError for other lines,
 * and AppError `limitExceeded` for too many lines, ranges or groups.
 */
export function parseNewsrc(text: string): NewsrcEntry[] {
  const lines = text.replace(BYTE_ORDER_MARK, '').split(/\r\n|\r|\n/, MAX_LINE_COUNT + 1);
  assertWithinLimit('line', lines.length, MAX_LINE_COUNT);
  const commaCount = countCommas(text);
  assertWithinLimit('range', commaCount, MAX_RANGE_COUNT);
  const maxGroupCount = Math.min(
    MAX_GROUP_COUNT,
    Math.floor((MAX_RANGE_COUNT - commaCount) / RANGE_COUNT_PER_GROUP),
  );

  const entriesByName = new Map<string, NewsrcEntry>();
  const repeatedEntries = new Set<NewsrcEntry>();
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
      repeatedEntries.add(earlierEntry);
    } else {
      entriesByName.set(entry.name, entry);
      assertWithinLimit('group', entriesByName.size, maxGroupCount);
    }
  }
  for (const entry of repeatedEntries) entry.readRanges = mergeRanges(entry.readRanges);
  return [...entriesByName.values()];
}
