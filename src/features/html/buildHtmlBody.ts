import { MAX_ARTICLE_BYTES } from '../../primitives/limits';
import { describeFile, getImageCaption, type Attachment } from '../article/attachments';
import { decodePercentEncoding } from '../article/decodePercentEncoding';
import { sanitizeArticleHtml } from './sanitizeArticleHtml';

// No app handles this scheme, so a web view that navigates by itself requests nothing.
const OPAQUE_SCHEME = 'bobbin-link';
// Any number of tags can refer to one part, and each embeds a copy of it.
export const MAX_EMBEDDED_LENGTH = MAX_ARTICLE_BYTES;

const BLOCKED_IMAGE_NOTICE =
  '<p class="notice">Pictures from the web are not loaded, so the sender cannot track you.</p>';

type LinkTarget = { kind: 'url'; url: string } | { kind: 'attachment'; attachment: Attachment };

export interface HtmlBody {
  markup: string;
  /** What each opaque URL in `markup` stands for. */
  linkTargets: Map<string, LinkTarget>;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatAttachment(attachment: Attachment, href: string, dataUrl?: string): string {
  if (dataUrl) {
    const caption = escapeHtml(getImageCaption(attachment));
    return `<a class="image" href="${href}"><img src="${dataUrl}" alt="">${caption}</a>`;
  }
  const name = escapeHtml(attachment.name);
  return `<a class="file" href="${href}"><b>${name}</b>${describeFile(attachment)}</a>`;
}

/**
 * Sanitises `html` and appends the attachments, because the web view fills the screen. `dataUrls`
 * holds the raster images, by attachment path.
 */
export function buildHtmlBody(
  html: string,
  attachments: Attachment[],
  dataUrls: Map<string, string>,
): HtmlBody {
  const pathsByContentId = new Map(attachments.map(({ contentId, path }) => [contentId, path]));
  const linkTargets = new Map<string, LinkTarget>();
  const embeddedPaths = new Set<string>();
  let embeddedLength = 0;
  let hasRemoteImage = false;

  function registerLink(target: LinkTarget): string {
    const opaqueUrl = `${OPAQUE_SCHEME}:${linkTargets.size}`;
    linkTargets.set(opaqueUrl, target);
    return opaqueUrl;
  }

  function rewriteImage(src: string): string | null {
    hasRemoteImage ||= /^(?:https?:)?\/\//i.test(src);
    // A cid: URL is a percent-encoded Content-ID (RFC 2392).
    const contentId = /^cid:(.+)/i.exec(src)?.[1];
    const path = contentId && pathsByContentId.get(decodePercentEncoding(contentId));
    const dataUrl = path && dataUrls.get(path);
    if (!dataUrl || embeddedLength + dataUrl.length > MAX_EMBEDDED_LENGTH) return null;
    embeddedLength += dataUrl.length;
    embeddedPaths.add(path);
    return dataUrl;
  }

  const articleMarkup = sanitizeArticleHtml(html, {
    rewriteLink: (url) => registerLink({ kind: 'url', url }),
    rewriteImage,
  });
  const attachmentMarkups = attachments.map((attachment) => {
    const href = registerLink({ kind: 'attachment', attachment });
    const isEmbedded = embeddedPaths.has(attachment.path);
    return formatAttachment(
      attachment,
      href,
      isEmbedded ? undefined : dataUrls.get(attachment.path),
    );
  });
  const notice = hasRemoteImage ? BLOCKED_IMAGE_NOTICE : '';
  const markup = `${notice}<main dir="auto">${articleMarkup}</main>${attachmentMarkups.join('')}`;
  return { markup, linkTargets };
}
