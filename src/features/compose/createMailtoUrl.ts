import type { ArticleHeader } from '../../database/headers';
import type { DecodedArticle } from '../../mime/decodeArticle';
import { getPlainText } from '../../mime/getPlainText';
import { createQuotation, createReplySubject } from './replyText';

// The system limits the size of a URL that passes between apps.
const MAX_BODY_LINE_COUNT = 200;

/** Returns the URL of an e-mail reply (RFC 6068). `article` is null when the body is unavailable. */
export function createMailtoUrl(header: ArticleHeader, article: DecodedArticle | null): string {
  const address = article?.replyTo?.fromAddress || header.fromAddress;
  const quotation = article ? createQuotation(header, getPlainText(article)) : '';
  const query = Object.entries({
    subject: createReplySubject(header.subject),
    'In-Reply-To': header.messageId,
    body: quotation.split('\n', MAX_BODY_LINE_COUNT).join('\r\n'),
  }).map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return `mailto:${encodeURIComponent(address).replace('%40', '@')}?${query.join('&')}`;
}
