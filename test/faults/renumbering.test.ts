import { DEFAULT_GROUP } from '../fakes/formatArticle';
import { createGroupContext, createRootArticles } from '../support/testContext';

/** Stores the articles numbered 3 to 5, then restarts the server's numbering at `nextNumber`. */
async function restartNumbering(nextNumber: number) {
  const context = await createGroupContext();
  context.fakeServer.spool.addGroup(DEFAULT_GROUP, { nextNumber: 3 });
  context.addArticles(createRootArticles(3));
  await context.refreshServer();
  context.fakeServer.spool.addGroup(DEFAULT_GROUP, { nextNumber });
  return context;
}

test('a group that became empty keeps its headers', async () => {
  const { refreshServer, listHeaders } = await restartNumbering(1);

  await refreshServer();

  expect(await listHeaders()).toHaveLength(3);
});

test.each([
  ['the same highWater', 1, 5],
  ['a higher highWater', 1, 8],
  ['a lowWater above the old highWater', 100, 5],
])(
  'a group renumbered with %s loses and duplicates no article',
  async (_name, nextNumber, articleCount) => {
    const { addArticles, refreshServer, listHeaders } = await restartNumbering(nextNumber);
    addArticles(createRootArticles(articleCount));

    await refreshServer();

    expect(await listHeaders()).toHaveLength(articleCount);
  },
);
