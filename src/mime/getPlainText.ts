import type { DecodedArticle } from './decodeArticle';

// html-to-text recurses once per level of nesting.
const MAX_ELEMENT_DEPTH = 100;

/** Returns the article's text. HTML is converted only when the article has no text part. */
export function getPlainText({
  textPart,
  htmlPart,
}: Pick<DecodedArticle, 'textPart' | 'htmlPart'>): string {
  if (textPart !== '' || htmlPart === undefined) return textPart;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loaded on first use.
  const { convert }: typeof import('html-to-text') = require('html-to-text');
  return convert(htmlPart, {
    wordwrap: false,
    limits: { maxDepth: MAX_ELEMENT_DEPTH },
    selectors: [
      { selector: 'img', format: 'skip' },
      { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    ],
  });
}
