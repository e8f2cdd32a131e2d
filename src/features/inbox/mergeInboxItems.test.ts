import type { ArticleHeader } from '../../database/headers';
import type { SentDraft } from '../../database/inbox';
import { mergeInboxItems } from './mergeInboxItems';

const HEADERS = [{ date: 40 }, { date: 20 }] as ArticleHeader[];
const DRAFTS = [{ date: 30 }, { date: 10 }] as SentDraft[];

test.each([
  ['orders drafts among the headers of a complete list', false, [40, 30, 20, 10]],
  ['leaves out a draft that belongs to a later page', true, [40, 30, 20]],
])('%s', (_name, hasNextPage, expectedDates) => {
  const items = mergeInboxItems(HEADERS, DRAFTS, hasNextPage);

  expect(items.map(({ value }) => value.date)).toEqual(expectedDates);
});
