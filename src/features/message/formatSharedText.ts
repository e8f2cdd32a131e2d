import type { ArticleHeader } from '../../database/headers';
import { getSenderLabel, getSubjectLabel } from '../headers/headerLabels';

/** The URL omits the angle brackets and keeps the "@" literal (RFC 5538, section 4). */
function formatNewsUrl(messageId: string): string {
  return `news:${encodeURIComponent(messageId.slice(1, -1)).replaceAll('%40', '@')}`;
}

/** Puts the subject, the sender, the group and a link to the article above `text`. */
export function formatSharedText(header: ArticleHeader, text: string): string {
  return [
    getSubjectLabel(header),
    `${getSenderLabel(header)} in ${header.groupName}`,
    formatNewsUrl(header.messageId),
    '',
    text,
  ].join('\n');
}
