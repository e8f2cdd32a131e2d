import type { ArticleHeader } from '../../database/headers';
import type { SentDraft } from '../../database/inbox';

type InboxItem = { kind: 'header'; value: ArticleHeader } | { kind: 'draft'; value: SentDraft };

/** Orders both kinds by date. A draft older than the loaded `headers` waits for the next page. */
export function mergeInboxItems(
  headers: ArticleHeader[],
  drafts: SentDraft[],
  hasNextPage: boolean,
): InboxItem[] {
  const oldestDate = headers.at(-1)?.date ?? 0;
  const visibleDrafts = drafts.filter(({ date }) => !hasNextPage || date >= oldestDate);
  return [
    ...headers.map((value): InboxItem => ({ kind: 'header', value })),
    ...visibleDrafts.map((value): InboxItem => ({ kind: 'draft', value })),
  ].sort((first, second) => second.value.date - first.value.date);
}
