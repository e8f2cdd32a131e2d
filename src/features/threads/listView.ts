import { z } from 'zod';
import type { HeaderScope } from '../../database/headerLists';
import type { ThreadScope } from '../../database/threads';

/** The filter and search of a thread list. Message receives them as route parameters. */
export const listViewSchema = z.object({
  filter: z.enum(['all', 'unread', 'favourites', 'filtered']).catch('all'),
  searchText: z.string().catch(''),
  searchField: z.enum(['subject', 'sender']).catch('subject'),
});

export type ListView = z.infer<typeof listViewSchema>;

export type ListScope =
  { layout: 'threads'; scope: ThreadScope } | { layout: 'flat'; scope: HeaderScope };

export function getListScope(subscriptionId: number, view: ListView): ListScope {
  const { filter, searchField: field } = view;
  const searchText = view.searchText.trim();
  if (searchText !== '' && filter !== 'filtered') {
    return { layout: 'flat', scope: { kind: 'search', subscriptionId, field, searchText, filter } };
  }
  return filter === 'all' || filter === 'unread'
    ? { layout: 'threads', scope: { kind: filter, subscriptionId } }
    : { layout: 'flat', scope: { kind: filter, subscriptionId } };
}
