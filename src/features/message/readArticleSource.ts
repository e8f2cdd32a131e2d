import { findBody, type ArticleKey } from '../../database/bodies';
import type { Sql } from '../../database/Database';
import { decodeText } from '../../mime/charset';
import { convertToByteString } from '../../primitives/byteString';
import { MEGABYTE } from '../../primitives/limits';
import { formatByteCount } from '../../ui/format';

const MAX_SOURCE_BYTES = 1 * MEGABYTE;

export interface SourceRequest extends ArticleKey {
  charset: string;
}

/** Returns the stored article as the server sent it, headers included. */
export async function readArticleSource(sql: Sql, request: SourceRequest): Promise<string | null> {
  const body = await findBody(sql, request);
  if (!body) return null;
  const shownBytes = convertToByteString(body.rawBytes.subarray(0, MAX_SOURCE_BYTES));
  const source = decodeText(shownBytes, request.charset).replaceAll('\r\n', '\n');
  const omittedByteCount = body.rawBytes.length - shownBytes.length;
  if (omittedByteCount === 0) return source;
  return `${source}\n\n[${formatByteCount(omittedByteCount)} more is not shown]`;
}
