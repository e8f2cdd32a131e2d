import type { ArticleHeader } from '../../database/headers';
import { WRAP_COLUMN_COUNT, wrapLine } from '../../mime/wrapText';
import { countColumns } from '../../primitives/countColumns';
import { removeReplyPrefixes } from '../../threading/normalizeSubject';
import { removeSignature } from '../articleBody/signature';
import { getSenderLabel } from '../headers/headerLabels';

// A longer line is an unwrapped paragraph, as flowed text and HTML yield.
const MAX_HARD_WRAPPED_COLUMN_COUNT = 80;
// Bounded, so that the prefix leaves room for text.
const QUOTE_PREFIX = /^(?:> ?){0,16}/;

export function createReplySubject(parentSubject: string): string {
  return `Re: ${removeReplyPrefixes(parentSubject)}`;
}

/** Quoted lines are sent as they are, so an unwrapped paragraph is wrapped here. */
function quoteLine(line: string): string[] {
  if (countColumns(line) <= MAX_HARD_WRAPPED_COLUMN_COUNT) return [`> ${line}`.trimEnd()];
  const parentPrefix = QUOTE_PREFIX.exec(line)?.[0] ?? '';
  const prefix = `> ${parentPrefix}`;
  const wrappedLines = wrapLine(line.slice(parentPrefix.length), WRAP_COLUMN_COUNT - prefix.length);
  return wrappedLines.map((wrappedLine) => prefix + wrappedLine);
}

/** Returns the attribution line and the parent's text, quoted and without its signature. */
export function createQuotation(parent: Pick<ArticleHeader, 'date' | 'fromName'>, text: string) {
  // The UTC day, because the local one can reveal the time zone.
  const [, day, month, year] = new Date(parent.date).toUTCString().split(' ');
  const attribution = `On ${Number(day)} ${month} ${year}, ${getSenderLabel(parent)} wrote:`;
  // On iOS, SQLite would truncate the draft at a NUL.
  const quotedText = removeSignature(text).replaceAll('\0', '').replace(/^\n+/, '').trimEnd();
  return [attribution, ...quotedText.split('\n').flatMap(quoteLine)].join('\n');
}

/** True when `body` quotes and, apart from attribution and signature, does nothing else. */
export function isOnlyQuotation(body: string): boolean {
  const lines = removeSignature(body).split('\n');
  const unquotedLines = lines.filter((line) => !line.startsWith('>'));
  return (
    unquotedLines.length < lines.length &&
    unquotedLines.every((line) => line.trim() === '' || line.endsWith(' wrote:'))
  );
}
