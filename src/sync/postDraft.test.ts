import { DEFAULT_GROUP } from '../../test/fakes/formatArticle';
import { decodePostedArticle, DRAFT_ID, storeDraft } from '../../test/support/draftFixtures';
import { createGroupContext, type ServerContext } from '../../test/support/testContext';
import { findSentDraft, getDraft } from '../database/drafts';
import { getServer } from '../database/servers';
import { postDraft } from './postDraft';

let context: ServerContext;

beforeEach(async () => {
  context = await createGroupContext();
  context.services.connections.disconnectAllServers();
  await storeDraft(context);
});

const sendDraft = () => postDraft(context.services, DRAFT_ID);
const readDraft = () => getDraft(context.database, DRAFT_ID);

/** Fails one attempt after the article was transmitted, so that its outcome is unknown. */
async function interruptTransfer(outcome: 'stored' | 'lost') {
  const response = outcome === 'lost' ? '' : undefined;
  context.fakeServer.setOverride('TRANSFER', { fault: 'drop', response });
  context.fakeServer.setOverride('STAT', { fault: 'drop' });
  await expect(sendDraft()).rejects.toMatchObject({ code: 'connectionLost' });
  context.fakeServer.clearOverrides();
}

test('keeps a sent draft with the random Message-ID of its article', async () => {
  await sendDraft();

  const { messageId } = decodePostedArticle(context.fakeServer);
  expect(messageId).toMatch(/^<[0-9a-f]{32}@bobbin\.invalid>$/);
  expect(await readDraft()).toMatchObject({ state: 'sent', messageId });
});

test('the posted article arrives as own and read', async () => {
  await sendDraft();

  await context.refreshServer();

  expect(await context.listHeaders()).toMatchObject([{ isOwn: true, isRead: true }]);
});

test('a line of one dot does not end the article', async () => {
  await storeDraft(context, { body: '.\n..\nQUIT' });

  await sendDraft();

  expect(context.fakeServer.postedArticles[0]).toMatch(/\r\n\r\n\.\r\n\.\.\r\nQUIT\r\n$/);
});

test('two concurrent calls send one POST', async () => {
  await Promise.allSettled([sendDraft(), sendDraft()]);

  expect(context.fakeServer.countCommands('POST')).toBe(1);
  expect(await readDraft()).toMatchObject({ state: 'sent' });
});

describe.each([
  ['before the greeting', 'GREETING', {}],
  ['during the group check', 'GROUP', {}],
  ['before 340', 'POST', {}],
  ['straight after 340', 'POST', { afterByteCount: Infinity }],
  ['before the article is stored', 'TRANSFER', { response: '' }],
  ['between the body and 240', 'TRANSFER', {}],
  ['inside the 240 line', 'TRANSFER', { afterByteCount: 3 }],
])('when the connection drops %s', (_step, command, override) => {
  test('the automatic reconnect leaves exactly one copy', async () => {
    context.fakeServer.setOverride(command, { ...override, fault: 'drop', times: 1 });

    await sendDraft();

    expect(context.fakeServer.spool.articles.size).toBe(1);
  });

  test('a manual resend leaves exactly one copy', async () => {
    context.fakeServer.setOverride(command, { ...override, fault: 'drop' });
    context.fakeServer.setOverride('GREETING', { fault: 'drop', skipCount: 1 });
    await expect(sendDraft()).rejects.toMatchObject({ code: 'connectionLost' });
    context.fakeServer.clearOverrides();

    await sendDraft();

    expect(context.fakeServer.spool.articles.size).toBe(1);
  });
});

test('does not POST again when STAT finds the article', async () => {
  await interruptTransfer('stored');

  await sendDraft();

  expect(context.fakeServer.countCommands('POST')).toBe(1);
});

test('441 Duplicate on a resend means sent', async () => {
  await interruptTransfer('stored');
  context.fakeServer.setResponse('STAT', '430 No such article');

  await sendDraft();

  expect(await readDraft()).toMatchObject({ state: 'sent' });
});

test('a first attempt that a filter rejects as a duplicate body is not sent', async () => {
  context.fakeServer.setResponse('TRANSFER', '441 437 Duplicate body');

  await expect(sendDraft()).rejects.toMatchObject({ code: 'postRejected' });
});

describe('a draft edited after its article arrived', () => {
  beforeEach(async () => {
    await interruptTransfer('stored');
    await storeDraft(context, { body: 'Edited' });
  });

  test('is not reported as sent', async () => {
    await expect(sendDraft()).rejects.toMatchObject({ code: 'earlierVersionPosted' });

    expect(await readDraft()).toMatchObject({ state: 'failed', body: 'Edited' });
  });

  test('is not reported as sent after 441 Duplicate either', async () => {
    context.fakeServer.setResponse('STAT', '430 No such article');
    context.fakeServer.setResponse('ARTICLE', '430 No such article');

    await expect(sendDraft()).rejects.toMatchObject({ code: 'earlierVersionPosted' });
  });

  test('records the earlier text as sent, so that it can be cancelled', async () => {
    await expect(sendDraft()).rejects.toThrow();

    const { messageId } = decodePostedArticle(context.fakeServer);
    const sentDraft = await findSentDraft(context.database, {
      serverId: context.server.id,
      messageId,
    });
    expect(sentDraft?.body).toContain('Draft body');
  });

  test('is posted as a second article when the user sends it once more', async () => {
    await expect(sendDraft()).rejects.toThrow();

    await sendDraft();

    expect(context.fakeServer.postedArticles[1]).toContain('Edited');
  });
});

test('a draft is sent when, of two transmitted versions, the edited one arrived', async () => {
  await interruptTransfer('lost');
  await storeDraft(context, { body: 'Edited' });
  await interruptTransfer('stored');

  await sendDraft();

  expect(context.fakeServer.postedArticles).toEqual([expect.stringContaining('Edited')]);
});

test('a 441 response stores the reason and clears the Message-ID', async () => {
  context.fakeServer.setResponse('TRANSFER', '441 Article is too old');

  await expect(sendDraft()).rejects.toThrow();

  expect(await readDraft()).toMatchObject({
    state: 'failed',
    failure: { code: 'postRejected', detail: 'Article is too old' },
    messageId: null,
  });
});

test.each(['groups', 'followupTo'])(
  'names a mistyped group in %s and posts nothing',
  async (field) => {
    await storeDraft(context, { [field]: [DEFAULT_GROUP, 'example.tset'] });

    await expect(sendDraft()).rejects.toMatchObject({
      code: 'noSuchGroup',
      detail: 'example.tset',
    });

    expect(context.fakeServer.countCommands('POST')).toBe(0);
  },
);

describe('a 440 response after a 200 greeting', () => {
  const readServer = () => getServer(context.database, context.server.id);

  beforeEach(async () => {
    context.fakeServer.setResponse('POST', '440 Posting not permitted');
    await expect(sendDraft()).rejects.toMatchObject({ code: 'postingNotAllowed' });
  });

  test('keeps the draft', async () => {
    expect(await readDraft()).toMatchObject({ state: 'failed', body: 'Draft body' });
  });

  test('clears isPostingAllowed until the next greeting', async () => {
    expect(await readServer()).toMatchObject({ isPostingAllowed: false });

    await context.refreshServer();

    expect(await readServer()).toMatchObject({ isPostingAllowed: true });
  });
});
