import { createGroupContext, createRootArticles } from '../../test/support/testContext';
import { listHeaderPage } from './headerLists';
import { PAGE_SIZE } from './paging';

const SUBJECTS = ['Un été chaud', '學中文', '100% rye', 'snake_case', 'Plain'];

function createSearchScope(subscriptionId: number, searchText: string) {
  return { kind: 'search', subscriptionId, field: 'subject', filter: 'all', searchText } as const;
}

test.each([
  ['É', 'Un été chaud'],
  ['中文', '學中文'],
  ['%', '100% rye'],
  ['_', 'snake_case'],
  ['  PLAIN ', 'Plain'],
])('a search for "%s" finds only "%s"', async (searchText, expectedSubject) => {
  const { database, subscriptionId } = await createGroupContext(
    SUBJECTS.map((subject, index) => ({ id: `a${index}`, subject })),
  );

  const headers = await listHeaderPage(database, createSearchScope(subscriptionId, searchText));

  expect(headers).toMatchObject([{ subject: expectedSubject }]);
});

test('pages neither repeat nor skip headers that share a date', async () => {
  const articles = createRootArticles(PAGE_SIZE + 5).map((article) => ({ ...article, date: 1000 }));
  const { database, subscriptionId } = await createGroupContext(articles);
  const scope = createSearchScope(subscriptionId, 'subject');

  const firstPage = await listHeaderPage(database, scope);
  const secondPage = await listHeaderPage(database, scope, firstPage.at(-1));

  expect(secondPage).toHaveLength(5);
  expect(new Set([...firstPage, ...secondPage].map(({ id }) => id)).size).toBe(articles.length);
});
