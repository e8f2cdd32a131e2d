import type { ArticleHeader } from '../../database/headers';
import { POSTER_KEYWORD } from '../../mime/conventions';
import type { ArticleContent } from '../article/useArticleContent';

export interface HeaderDetail {
  label: string;
  value: string;
}

function isSameGroupSet(first: string[], second: string[]): boolean {
  const formatSet = (names: string[]) => [...new Set(names)].sort().join();
  return formatSet(first) === formatSet(second);
}

/** Returns the other groups, Followup-To and Reply-To, where they differ from what is implied. */
export function listHeaderDetails(
  { groupName, fromAddress }: Pick<ArticleHeader, 'groupName' | 'fromAddress'>,
  {
    newsgroups,
    followupTo,
    replyTo,
  }: Pick<ArticleContent, 'newsgroups' | 'followupTo' | 'replyTo'>,
): HeaderDetail[] {
  const details: HeaderDetail[] = [];
  const otherGroups = newsgroups.filter((name) => name !== groupName);
  if (otherGroups.length > 0) details.push({ label: 'Also in', value: otherGroups.join(', ') });
  if (followupTo.length > 0 && !isSameGroupSet(followupTo, newsgroups)) {
    const value =
      followupTo[0] === POSTER_KEYWORD ? 'The sender, by e-mail' : followupTo.join(', ');
    details.push({ label: 'Follow-ups to', value });
  }
  if (replyTo?.fromAddress && replyTo.fromAddress.toLowerCase() !== fromAddress.toLowerCase()) {
    details.push({ label: 'Reply to', value: replyTo.fromAddress });
  }
  return details;
}
