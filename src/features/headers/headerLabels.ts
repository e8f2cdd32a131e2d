import type { ArticleHeader } from '../../database/headers';
import { formatListDate, formatNumber, joinDetails } from '../../ui/format';

export function getSubjectLabel({ subject }: Pick<ArticleHeader, 'subject'>): string {
  return subject || '(No subject)';
}

export function getSenderLabel({ fromName }: Pick<ArticleHeader, 'fromName'>): string {
  return fromName || 'Unknown sender';
}

export function describeUnreadCount(unreadCount: number): string {
  return unreadCount === 0 ? 'All read' : `${formatNumber(unreadCount)} unread`;
}

/** Returns the accessible name of a row that shows `header`. */
export function describeHeader(header: ArticleHeader): string {
  return joinDetails(
    getSubjectLabel(header),
    getSenderLabel(header),
    formatListDate(header.date),
    !header.isRead && 'unread',
    header.isFavourite && 'favourite',
  );
}
