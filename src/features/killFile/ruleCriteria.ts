import type { Sql } from '../../database/Database';
import { getHeaderReferences, type ArticleHeader } from '../../database/headers';
import type { KillFileCriteria } from '../../database/killFileMatching';
import { normalizeSearchText } from '../../primitives/normalizeSearchText';
import { removeReplyPrefixes } from '../../threading/normalizeSubject';
import { getSubjectLabel } from '../headers/headerLabels';

/** The kinds of rule that can be derived from one header. */
export type HeaderRuleKind = 'thread' | 'sender' | 'subject';

export function createTextCriteria(
  kind: 'sender' | 'subject',
  text: string,
  subscriptionId: number | null,
): KillFileCriteria {
  return { subscriptionId, kind, pattern: normalizeSearchText(text), label: text };
}

/** Returns '' when `header` has no such field. */
export function getRuleText(header: ArticleHeader, kind: 'sender' | 'subject'): string {
  return kind === 'sender'
    ? header.fromAddress || header.fromName
    : removeReplyPrefixes(header.subject);
}

/** A subject rule covers the header's group, since subjects recur. The others cover every group. */
export async function createHeaderCriteria(
  sql: Sql,
  header: ArticleHeader,
  kind: HeaderRuleKind,
): Promise<KillFileCriteria> {
  if (kind === 'thread') {
    // The first reference identifies a thread even when its first article is not stored.
    const [pattern = header.messageId] = await getHeaderReferences(sql, header.id);
    return { subscriptionId: null, kind, pattern, label: getSubjectLabel(header) };
  }
  const subscriptionId = kind === 'subject' ? header.subscriptionId : null;
  return createTextCriteria(kind, getRuleText(header, kind), subscriptionId);
}
