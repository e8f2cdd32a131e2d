import { addSubjectRule } from '../../test/support/inboxFixtures';
import { exportNewsrcText, importNewsrcText } from '../../test/support/newsrcTransfer';
import {
  createGroupContext,
  createRootArticles,
  createServerContext,
  type ServerContext,
} from '../../test/support/testContext';
import { setReadState } from '../database/headerFlags';
import { getServer } from '../database/servers';

const CROSSPOST = { id: 'a', group: 'example.test,example.other' };

async function listReadFlags({ listHeaders }: ServerContext): Promise<boolean[]> {
  return (await listHeaders()).map((header) => header.isRead);
}

async function markArticle(context: ServerContext, articleId: string, state: 'read' | 'unread') {
  const { id } = await context.getHeader(articleId);
  await setReadState(context.database, { kind: 'header', id }, state === 'read');
}

describe('import', () => {
  test('marks stored headers read and none unread', async () => {
    const context = await createGroupContext(createRootArticles(3));
    await markArticle(context, 'a3', 'read');

    await importNewsrcText(context, 'example.test: 1');

    expect(await listReadFlags(context)).toEqual([true, false, true]);
  });

  test('applies the ranges of overlapping imports to headers fetched later', async () => {
    const context = await createServerContext();
    context.addArticles(createRootArticles(5));
    await importNewsrcText(context, 'example.test: 1-4');
    await importNewsrcText(context, 'example.test: 2');

    await context.refreshServer();

    expect(await listReadFlags(context)).toEqual([true, true, true, true, false]);
  });

  test('keeps a subscription that the file marks as unsubscribed', async () => {
    const context = await createGroupContext(createRootArticles(2));

    await importNewsrcText(context, 'example.test! 1\nexample.other! 1-9');

    expect(await exportNewsrcText(context)).toBe('example.test: 1\n');
  });

  test('marks the stored copy of a crosspost read', async () => {
    const context = await createGroupContext([CROSSPOST]);
    await context.subscribeGroup('example.other');
    await context.refreshServer();

    await importNewsrcText(context, 'example.other: 1');

    expect(await getServer(context.database, context.server.id)).toMatchObject({ unreadCount: 0 });
  });

  test('marks a stored crosspost read when its copy arrives in a read range', async () => {
    const context = await createGroupContext([CROSSPOST]);
    await importNewsrcText(context, 'example.other: 1');

    await context.refreshServer();

    expect(await getServer(context.database, context.server.id)).toMatchObject({ unreadCount: 0 });
  });
});

describe('export', () => {
  test('reproduces an imported file, names that are not UTF-8 included', async () => {
    const context = await createServerContext();
    const text = 'alt.empty:\ncomp.lang.c: 1-400,402,5000000000\ntw.\xa4\xa4\xa4\xe5: 3-9\n';

    await importNewsrcText(context, text);

    expect(await exportNewsrcText(context)).toBe(text);
  });

  test('omits an imported number that was marked unread since', async () => {
    const context = await createGroupContext(createRootArticles(3));
    await importNewsrcText(context, 'example.test: 1-3');

    await markArticle(context, 'a2', 'unread');

    expect(await exportNewsrcText(context)).toBe('example.test: 1,3\n');
  });

  test('counts a cancelled article as read', async () => {
    const context = await createGroupContext();
    context.addArticles(createRootArticles(3));
    context.fakeServer.spool.removeArticle('<a2@example.org>');

    await context.refreshServer();

    expect(await exportNewsrcText(context)).toBe('example.test: 2\n');
  });

  test('counts a filtered article as read', async () => {
    const context = await createGroupContext(createRootArticles(3));

    await addSubjectRule(context.database, 'a2');

    expect(await exportNewsrcText(context)).toBe('example.test: 2\n');
  });

  test('counts a number skipped by maxFetch as read only when it was imported', async () => {
    const context = await createGroupContext(createRootArticles(60), { maxFetch: 50 });
    await importNewsrcText(context, 'example.test: 2-4');

    await setReadState(context.database, { kind: 'group', id: context.subscriptionId }, true);

    expect(await exportNewsrcText(context)).toBe('example.test: 2-4,11-60\n');
  });
});
