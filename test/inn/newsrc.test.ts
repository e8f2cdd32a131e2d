import { setReadState } from '../../src/database/headerFlags';
import { listSubscriptions } from '../../src/database/subscriptions';
import { formatArticle } from '../fakes/formatArticle';
import { exportNewsrcText, importNewsrcText } from '../support/newsrcTransfer';
import { createRootArticles } from '../support/testContext';
import { createInnContext, inn } from './support/innContext';

const NEWSRC = 'example.empty:\nexample.other: 1\nexample.test: 1-10,12,15-16\n';

beforeAll(async () => {
  inn.addGroups([{ name: 'example.empty' }, { name: 'example.other' }, { name: 'example.test' }]);
  const articles = [
    ...createRootArticles(20),
    ...createRootArticles(3, 'b').map((article) => ({ ...article, group: 'example.other' })),
    { id: 'crosspost', group: 'example.test,example.other' },
  ];
  await inn.addArticles(articles.map(formatArticle));
});

async function createImportedContext() {
  const context = await createInnContext();
  await importNewsrcText(context, NEWSRC);
  await context.refreshServer();
  return context;
}

test('only the articles outside the imported ranges are unread', async () => {
  const { database, server } = await createImportedContext();

  expect(await listSubscriptions(database, server.id)).toMatchObject([
    { name: 'example.empty', unreadCount: 0 },
    { name: 'example.other', unreadCount: 3 },
    { name: 'example.test', unreadCount: 8 },
  ]);
});

test('import, refresh and export keep the read ranges', async () => {
  expect(await exportNewsrcText(await createImportedContext())).toBe(NEWSRC);
});

test('a read crosspost is exported under its number in each group', async () => {
  const context = await createImportedContext();
  const { id } = await context.getHeader('crosspost');

  await setReadState(context.database, { kind: 'header', id }, true);

  expect(await exportNewsrcText(context)).toBe(
    'example.empty:\nexample.other: 1,4\nexample.test: 1-10,12,15-16,21\n',
  );
});
