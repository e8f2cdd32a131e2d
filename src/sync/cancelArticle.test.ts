import { DRAFT_ID, storeDraft } from '../../test/support/draftFixtures';
import { createGroupContext } from '../../test/support/testContext';
import { findBody } from '../database/bodies';
import { findSentDraft } from '../database/drafts';
import { requireFirstRow } from '../database/statements';
import { cancelArticle } from './cancelArticle';
import { deriveCancelLock } from './cancelLock';
import { fetchBodies } from './fetchBodies';
import { postDraft } from './postDraft';
import { getCancelSecretKey } from './secureStoreKeys';

async function createPostedContext() {
  const context = await createGroupContext();
  await storeDraft(context);
  await postDraft(context.services, DRAFT_ID);
  await context.refreshServer();
  return { ...context, header: requireFirstRow(await context.listHeaders(), 'Posted header') };
}

test('derives the key and the lock of the example in RFC 8315', async () => {
  const { adapters, server } = await createGroupContext();
  await adapters.secureStore.setItem(getCancelSecretKey(server.id), 'ExampleSecret');

  expect(
    await deriveCancelLock(adapters, { serverId: server.id, messageId: '<12345@mid.example>' }),
  ).toEqual({
    cancelKey: 'sha256:qv1VXHYiCGjkX/N1nhfYKcAeUn8bCVhrWhoKuBSnpMA=',
    cancelLock: 'sha256:s/pmK/3grrz++29ce2/mQydzJuc7iqHn1nqcJiQTPMc=',
  });
});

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

test('refuses an article that bears the own address but was not posted from this app', async () => {
  const { services, getHeader } = await createGroupContext([
    { id: 'a', from: 'reader@example.org' },
  ]);

  await expect(cancelArticle(services, await getHeader('a'))).rejects.toMatchObject({
    code: 'recordNotFound',
  });
});
