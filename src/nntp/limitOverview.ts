import type { ByteString } from '../primitives/byteString';
import type { Overview } from './parseOverviewLine';

// A subject of 250 four-byte characters takes about 3,700 bytes as Q-encoded words.
export const MAX_FIELD_BYTES = 4096;
export const MAX_REFERENCES_BYTES = 8192;
const LEADING_REFERENCES_BYTES = 512;

export function truncateField(value: ByteString): ByteString {
  return value.length > MAX_FIELD_BYTES ? value.slice(0, MAX_FIELD_BYTES) : value;
}

/** Keeps both ends, which name the root and the nearest ancestors. */
export function truncateReferences(value: ByteString): ByteString {
  if (value.length <= MAX_REFERENCES_BYTES) return value;
  const trailingByteCount = MAX_REFERENCES_BYTES - LEADING_REFERENCES_BYTES - 1;
  return `${value.slice(0, LEADING_REFERENCES_BYTES)} ${value.slice(-trailingByteCount)}`;
}

function normalizeCount(count: number): number {
  return Number.isSafeInteger(count) && count > 0 ? count : 0;
}

/** Bounds what one article can add to the database and to a list row. */
export function limitOverview(overview: Overview): Overview {
  return {
    articleNumber: overview.articleNumber,
    subject: truncateField(overview.subject),
    from: truncateField(overview.from),
    date: truncateField(overview.date),
    messageId: overview.messageId,
    references: truncateReferences(overview.references),
    byteCount: normalizeCount(overview.byteCount),
    lineCount: normalizeCount(overview.lineCount),
    groupCount: overview.groupCount,
  };
}
