import { decodeArticle, type DecodeOptions } from '../../src/mime/decodeArticle';
import { convertToBytes } from '../../src/primitives/byteString';
import { formatArticle, type ArticleFields } from '../fakes/formatArticle';

/** Formats and decodes an article. Each character of `fields` is one byte. */
export function decodeTestArticle(
  fields: Partial<ArticleFields>,
  options?: Partial<DecodeOptions>,
) {
  const rawBytes = convertToBytes(formatArticle({ id: 'a', encoding: 'latin1', ...fields }));
  return decodeArticle(rawBytes, { defaultCharset: 'utf-8', ...options });
}
