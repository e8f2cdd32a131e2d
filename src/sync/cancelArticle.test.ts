import { getHeaderValue } from '../../test/fakes/ArticleSpool';
import { DRAFT_ID, storeDraft } from '../../test/support/draftFixtures';
import { createGroupContext, createServerContext } from '../../test/support/testContext';
import { findBody } from '../database/bodies';
import { findSentDraft } from '../database/drafts';
import { requireFirstRow } from '../database/statements';
import { cancelArticle } from './cancelArticle';
import { fetchBodies } from './fetchBodies';
import { postDraft } from './postDraft';

async function createPostedContext() {
  const context = await createGroupContext();
  await storeDraft(context);
  await postDraft(context.services, DRAFT_ID);
  await context.refreshServer();
  return { ...context, header: requireFirstRow(await context.listHeaders(), 'Posted header') };
}

test('removes the article from the server', async () => {
  const { services, header, fakeServer } = await createPostedContext();

  expect(await cancelArticle(services, header)).toBe('removed');

  expect(fakeServer.spool.articles.size).toBe(0);
});

test('deletes the local header, body and sent draft', async () => {
  const { services, database, header, listHeaders } = await createPostedContext();
  await fetchBodies(services, header.serverId, [header.messageId], { role: 'interactive' });

  await cancelArticle(services, header);

  expect(await listHeaders()).toEqual([]);
  expect(await findBody(database, header)).toBeUndefined();
  expect(await findSentDraft(database, header)).toBeUndefined();
});

test('keeps the local copy when the server answers 240 and does nothing', async () => {
  const { services, header, fakeServer, listHeaders } = await createPostedContext();
  fakeServer.setResponse('TRANSFER', '240 Article received');

  expect(await cancelArticle(services, header)).toBe('stillOnServer');

  expect(await listHeaders()).toHaveLength(1);
});

test('refuses an article from posterEmail that was not posted from this app', async () => {
  const { services, getHeader } = await createGroupContext([
    { id: 'a', from: 'reader@example.org' },
  ]);

  await expect(cancelArticle(services, await getHeader('a'))).rejects.toMatchObject({
    code: 'recordNotFound',
  });
});

test('names the group by the bytes that the server uses', async () => {
  const rawName = 'no.bl\xe5b\xe6r';
  const context = await createServerContext({ defaultCharset: 'iso-8859-1' });
  const { services, fakeServer } = context;
  fakeServer.spool.addGroup(rawName);
  await context.subscribeGroup(rawName);
  await storeDraft(context, { groups: ['no.blåbær'] });
  await postDraft(services, DRAFT_ID);
  await context.refreshServer();

  await cancelArticle(services, requireFirstRow(await context.listHeaders(), 'Posted header'));

  const [, controlMessage = ''] = fakeServer.postedArticles;
  expect(getHeaderValue(controlMessage, 'Newsgroups')).toBe(rawName);
});
