import { randomBytes } from 'node:crypto';
import { READ_ONLY_CREDENTIALS, TEST_CREDENTIALS } from '../../dev/testCredentials';
import { getDraft } from '../../src/database/drafts';
import { requireFirstRow } from '../../src/database/statements';
import { cancelArticle } from '../../src/sync/cancelArticle';
import { pickDraftImage } from '../../src/sync/draftImage';
import { fetchBodies } from '../../src/sync/fetchBodies';
import { postDraft } from '../../src/sync/postDraft';
import { readArticle } from '../../src/sync/readArticle';
import { getCancelSecretKey } from '../../src/sync/secureStoreKeys';
import { DEFAULT_GROUP, formatArticle, formatMessageId } from '../fakes/formatArticle';
import { DRAFT_ID, mockPickedImage, storeDraft } from '../support/draftFixtures';
import type { ServerContext } from '../support/testContext';
import { createInnContext, inn } from './support/innContext';

const MODERATED_GROUP = 'example.moderated';

beforeAll(async () => {
  inn.addGroups([{ name: DEFAULT_GROUP }, { name: MODERATED_GROUP, status: 'm' }]);
  await inn.addArticles([formatArticle({ id: 'parent' })]);
});

async function storeImage(context: ServerContext, bytes: Uint8Array) {
  mockPickedImage(context, bytes);
  const result = await pickDraftImage(context.adapters, {
    id: DRAFT_ID,
    serverId: context.server.id,
  });
  return result.status === 'stored' ? result.image : null;
}

async function fetchHeadersBySubject(context: ServerContext, subject: string) {
  await context.subscribeGroup(DEFAULT_GROUP);
  await context.refreshServer();
  return (await context.listHeaders()).filter((header) => header.subject === subject);
}

async function postAndFetchHeader(context: ServerContext) {
  await postDraft(context.services, DRAFT_ID);
  const { subject } = await getDraft(context.database, DRAFT_ID);
  return requireFirstRow(await fetchHeadersBySubject(context, subject), 'Posted header');
}

test('a reply with an image, a 250-character CJK subject and 45 references reads back', async () => {
  const context = await createInnContext({
    ...inn.endpoints.tlsLogin,
    ...TEST_CREDENTIALS,
    requiresLogin: true,
  });
  const subject = '木星の縞と'.repeat(50);
  const body = '> Body of parent\n\n.\nGrüße = 你好\n-- \nReader';
  const ancestorIds = Array.from({ length: 44 }, (_, index) => `ancestor${index}`);
  const references = [...ancestorIds, 'parent'].map(formatMessageId);
  const bytes = randomBytes(700_000);
  await storeDraft(context, { subject, body, references, image: await storeImage(context, bytes) });

  const header = await postAndFetchHeader(context);
  await fetchBodies(context.services, header.serverId, [header.messageId], { role: 'interactive' });

  const article = (await readArticle(context.database, header))?.article;
  expect(header.parentId).toBe((await context.getHeader('parent')).id);
  expect(article).toMatchObject({
    subject,
    textPart: body,
    references: [references[0], ...references.slice(-19)],
  });
  expect(article?.attachments.map((attachment) => bytes.equals(attachment.bytes))).toEqual([true]);
});

test('a cancel with the right key removes the article', async () => {
  const context = await createInnContext();
  await storeDraft(context, { subject: 'Cancelled' });
  const header = await postAndFetchHeader(context);

  expect(await cancelArticle(context.services, header)).toBe('removed');

  expect(await fetchHeadersBySubject(await createInnContext(), 'Cancelled')).toEqual([]);
});

test('a cancel after the secret was lost reports that the article remains', async () => {
  const context = await createInnContext();
  await storeDraft(context, { subject: 'Not cancelled' });
  const header = await postAndFetchHeader(context);
  await context.adapters.secureStore.removeItem(getCancelSecretKey(context.server.id));

  expect(await cancelArticle(context.services, header)).toBe('stillOnServer');
});

test('an article over the size limit fails with the reason', async () => {
  const context = await createInnContext();
  await storeDraft(context, { image: await storeImage(context, randomBytes(900_000)) });

  await expect(postDraft(context.services, DRAFT_ID)).rejects.toMatchObject({
    code: 'postRejected',
    detail: expect.stringMatching(/limit/),
  });
});

test('an article for a moderated group counts as sent', async () => {
  const context = await createInnContext();
  await storeDraft(context, { groups: [MODERATED_GROUP] });

  await postDraft(context.services, DRAFT_ID);

  expect(await getDraft(context.database, DRAFT_ID)).toMatchObject({ state: 'sent' });
});

test('an account without the posting right fails with postingNotAllowed', async () => {
  const context = await createInnContext({
    ...inn.endpoints.tlsLogin,
    ...READ_ONLY_CREDENTIALS,
    requiresLogin: true,
  });
  await storeDraft(context);

  await expect(postDraft(context.services, DRAFT_ID)).rejects.toMatchObject({
    code: 'postingNotAllowed',
  });
});

test.each(['211', '340', '240'])(
  'a resend after the %s response was lost leaves exactly one copy',
  async (responseCode) => {
    const context = await createInnContext();
    const subject = `Lost ${responseCode}`;
    await storeDraft(context, { subject });
    const { openSocket } = context.adapters;
    let isNetworkDown = false;
    context.adapters.openSocket = (endpoint, handlers) =>
      openSocket(endpoint, {
        ...handlers,
        onData(chunk) {
          isNetworkDown ||= chunk.startsWith(responseCode);
          if (isNetworkDown) handlers.onClose('Connection reset');
          else handlers.onData(chunk);
        },
      });
    await expect(postDraft(context.services, DRAFT_ID)).rejects.toThrow('Connection reset');
    context.adapters.openSocket = openSocket;
    context.services.connections.disconnectAllServers();

    await postDraft(context.services, DRAFT_ID);

    expect(await fetchHeadersBySubject(context, subject)).toHaveLength(1);
  },
);

test('a refresh on an already open connection finds the new post', async () => {
  const context = await createInnContext();
  await context.subscribeGroup(DEFAULT_GROUP);
  await context.refreshServer();
  await storeDraft(context, { subject: 'Fresh' });

  expect(await postAndFetchHeader(context)).toMatchObject({ isOwn: true });
});
