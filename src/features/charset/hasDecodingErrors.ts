import type { ArticleContent } from '../article/useArticleContent';

// Decoders emit U+FFFD for bytes that are invalid in their charset.
const REPLACEMENT_CHARACTER = '\ufffd';

export function hasDecodingErrors({ text, subject, fromName }: ArticleContent): boolean {
  return [text, subject, fromName].some((value) => value.includes(REPLACEMENT_CHARACTER));
}
