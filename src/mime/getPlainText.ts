import type { DecodedArticle } from './decodeArticle';

// html-to-text recurses once per level of nesting.
const MAX_ELEMENT_DEPTH = 100;
// Its parser takes time quadratic in the number of unclosed elements.
const MAX_TAG_COUNT = 4000;

const HIDDEN_ELEMENT = /<(style|script)\b[^]*?(?:<\/\1>|$)/gi;
const LINE_BREAK_TAG = /<(?:br|p|div|li|tr|h[1-6]|blockquote)\b[^<>]*>/gi;

/** Reduces `html` to one element that holds its text and line breaks. */
function flattenHtml(html: string): string {
  const text = html
    .replace(HIDDEN_ELEMENT, '')
    .replace(/\s+/g, ' ')
    .replace(LINE_BREAK_TAG, '\n')
    .replace(/<[^<>]*>/g, '');
  return `<pre>${text.trim().replaceAll('<', '&lt;')}</pre>`;
}

/** Returns the article's text. HTML is converted only when the article has no text part. */
export function getPlainText({
  textPart,
  htmlPart,
}: Pick<DecodedArticle, 'textPart' | 'htmlPart'>): string {
  if (textPart !== '' || htmlPart === undefined) return textPart;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loaded on first use.
  const { convert }: typeof import('html-to-text') = require('html-to-text');
  const exceedsTagLimit = htmlPart.split('<', MAX_TAG_COUNT + 1).length > MAX_TAG_COUNT;
  return convert(exceedsTagLimit ? flattenHtml(htmlPart) : htmlPart, {
    wordwrap: false,
    limits: { maxDepth: MAX_ELEMENT_DEPTH },
    selectors: [
      { selector: 'img', format: 'skip' },
      { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    ],
  });
}
