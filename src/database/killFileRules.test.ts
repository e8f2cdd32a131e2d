import {
  createGroupContext,
  createRootArticles,
  type ServerContext,
} from '../../test/support/testContext';
import {
  previewKillFileRule,
  type KillFileCriteria,
  type KillFileRuleKind,
} from './killFileMatching';
import { deleteKillFileRule, listKillFileRules, saveKillFileRule } from './killFileRules';
import { redecodeHeaders } from './redecodeHeaders';
import { deleteHeaders } from './storeHeaders';
import { setCharsetOverride } from './subscriptions';
import { listThreadPage } from './threads';

function createCriteria(kind: KillFileRuleKind, pattern: string): KillFileCriteria {
  return { subscriptionId: null, kind, pattern, label: pattern };
}

async function listFilteredFlags({ listHeaders }: ServerContext): Promise<boolean[]> {
  return (await listHeaders()).map((header) => header.isFiltered);
}

const BO = 'Bo Larsen <bo@example.org>';
const SENDER_RULE = createCriteria('sender', 'bo@example.org');
const THREAD_RULE = createCriteria('thread', '<a@example.org>');

test.each([
  ['bo@example.org', 'BO@Example.org', true],
  ['bo@example.org', 'jimbo@example.org', false],
  ['@example.org', BO, true],
  ['@example.org', 'bo@example.org.uk', false],
  ['larsen', BO, true],
  ['bo', 'Bob <bob@example.org>', false],
])('sender pattern %s against From %s gives isFiltered %s', async (pattern, from, expected) => {
  const context = await createGroupContext([{ id: 'a', from }]);

  await saveKillFileRule(context.database, createCriteria('sender', pattern));

  expect(await listFilteredFlags(context)).toEqual([expected]);
});

test.each(['été', '50%', '中'])(
  'subject pattern %s matches literally, in any case',
  async (pattern) => {
    const context = await createGroupContext([
      { id: 'a', subject: 'ÉTÉ: 50% off 中文' },
      { id: 'b', subject: '500 eyepieces' },
    ]);

    await saveKillFileRule(context.database, createCriteria('subject', pattern));

    expect(await listFilteredFlags(context)).toEqual([true, false]);
  },
);

test('a crosspost rule filters from its group count upwards', async () => {
  const context = await createGroupContext([
    { id: 'a', group: 'example.test,example.two' },
    { id: 'b', group: 'example.test,example.two,example.three' },
  ]);

  await saveKillFileRule(context.database, createCriteria('crosspost', '3'));

  expect(await listFilteredFlags(context)).toEqual([false, true]);
});

test('a rule for one group leaves the copy in another group unfiltered', async () => {
  const context = await createGroupContext([
    { id: 'a', from: BO, group: 'example.test,example.two' },
  ]);
  await context.subscribeGroup('example.two');
  await context.refreshServer();

  await saveKillFileRule(context.database, {
    ...SENDER_RULE,
    subscriptionId: context.subscriptionId,
  });

  expect(await listFilteredFlags(context)).toEqual([true, false]);
});

test('a thread whose root is filtered is listed under its first reply', async () => {
  const { database, subscriptionId } = await createGroupContext([
    { id: 'a', from: BO },
    { id: 'b', references: ['a'] },
  ]);

  await saveKillFileRule(database, SENDER_RULE);

  expect(await listThreadPage(database, { kind: 'all', subscriptionId })).toMatchObject([
    { header: { messageId: '<b@example.org>' }, unreadCount: 1 },
  ]);
});

test('a thread that merges into a filtered thread is filtered', async () => {
  const context = await createGroupContext([{ id: 'a' }, { id: 'c', references: ['b'] }]);
  await saveKillFileRule(context.database, THREAD_RULE);
  context.addArticles([{ id: 'b', references: ['a'] }]);

  await context.refreshServer();

  expect(await listFilteredFlags(context)).toEqual([true, true, true]);
});

test('a thread rule filters a reply that arrives after the root was deleted', async () => {
  const context = await createGroupContext([{ id: 'a' }]);
  await saveKillFileRule(context.database, THREAD_RULE);
  await deleteHeaders(context.database, [(await context.getHeader('a')).id]);
  context.addArticles([{ id: 'b', references: ['a'] }]);

  await context.refreshServer();

  expect(await listFilteredFlags(context)).toEqual([true]);
});

test('a charset change applies the rules to the newly decoded subjects', async () => {
  const context = await createGroupContext([
    { id: 'a', subject: '\xf3\xf0\xe1\xed', encoding: 'latin1' },
  ]);
  await saveKillFileRule(context.database, createCriteria('subject', 'спам'));

  await setCharsetOverride(context.database, context.subscriptionId, 'koi8-r');
  await redecodeHeaders(context.database, context.subscriptionId);

  expect(await listFilteredFlags(context)).toEqual([true]);
});

test('deleting a rule unfilters only the headers that no other rule matches', async () => {
  const context = await createGroupContext([
    { id: 'a', from: BO },
    { id: 'b', from: BO },
  ]);
  await saveKillFileRule(context.database, THREAD_RULE);
  const ruleId = await saveKillFileRule(context.database, SENDER_RULE);

  await deleteKillFileRule(context.database, ruleId);

  expect(await listFilteredFlags(context)).toEqual([true, false]);
});

test('saving the same criteria twice leaves one rule', async () => {
  const { database } = await createGroupContext();

  await saveKillFileRule(database, SENDER_RULE);
  await saveKillFileRule(database, SENDER_RULE);

  expect(await listKillFileRules(database)).toHaveLength(1);
});

test('a preview counts more articles than it lists', async () => {
  const { database } = await createGroupContext(createRootArticles(7));

  const preview = await previewKillFileRule(database, createCriteria('sender', 'ana'));

  expect(preview.articleCount).toBe(7);
  expect(preview.newestHeaders.map((header) => header.articleNumber)).toEqual([7, 6, 5, 4, 3]);
});
