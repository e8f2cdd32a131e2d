import type { Attributes, Tag } from 'sanitize-html';
import { loadSanitizer } from './loadSanitizer';

const ALLOWED_TAGS = [
  ...['p', 'div', 'br', 'hr', 'blockquote', 'pre', 'center', 'address', 'figure', 'figcaption'],
  ...['article', 'section', 'header', 'footer', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6'],
  ...['ul', 'ol', 'li', 'dl', 'dt', 'dd'],
  ...['table', 'caption', 'thead', 'tbody', 'tfoot', 'tr', 'th', 'td'],
  ...['a', 'img', 'span', 'b', 'strong', 'i', 'em', 'u', 's', 'strike', 'del', 'ins'],
  ...['sub', 'sup', 'small', 'q', 'cite', 'code', 'tt', 'kbd', 'samp', 'var', 'ruby', 'rt'],
];

// No style, colour or font attribute is kept, so the app's theme applies throughout.
const ALLOWED_ATTRIBUTES = {
  '*': ['dir', 'lang', 'align'],
  a: ['href'],
  img: ['src', 'alt'],
  ol: ['start', 'type'],
  td: ['colspan', 'rowspan'],
  th: ['colspan', 'rowspan'],
};

/** Elements whose text is discarded with them. */
const NON_TEXT_TAGS = ['script', 'style', 'title', 'textarea', 'select', 'template', 'svg', 'xmp'];

export interface UrlRewriter {
  /** Returns the opaque URL that stands for `href`. */
  rewriteLink(href: string): string;
  /** Returns a raster data: URL, or null when the image must not be shown. */
  rewriteImage(src: string): string | null;
}

/** Reduces `html` to an allow-list. Every URL in the result comes from `rewriter`. */
export function sanitizeArticleHtml(html: string, rewriter: UrlRewriter): string {
  function transformLink(tagName: string, { href }: Attributes): Tag {
    return { tagName, attribs: href ? { href: rewriter.rewriteLink(href.trim()) } : {} };
  }

  function transformImage(tagName: string, { src = '', alt = '' }: Attributes): Tag {
    const dataUrl = rewriter.rewriteImage(src.trim());
    if (dataUrl) return { tagName, attribs: { src: dataUrl, alt } };
    return { tagName: 'small', attribs: {}, text: alt && `[${alt}]` };
  }

  return loadSanitizer()(html, {
    allowedTags: ALLOWED_TAGS,
    allowedAttributes: ALLOWED_ATTRIBUTES,
    nonTextTags: NON_TEXT_TAGS,
    // The transforms replace every URL, so no scheme is left to check.
    allowedSchemesAppliedToAttributes: [],
    parseStyleAttributes: false,
    transformTags: { a: transformLink, img: transformImage },
  });
}
