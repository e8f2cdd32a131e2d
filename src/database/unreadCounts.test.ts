import fc from 'fast-check';
import { formatMessageId } from '../../test/fakes/formatArticle';
import { createServerContext, type ServerContext } from '../../test/support/testContext';
import { restoreUnreadState, setReadState } from './headerFlags';
import type { ArticleHeader } from './headers';
import type { KillFileCriteria } from './killFileMatching';
import { deleteKillFileRule, listKillFileRules, saveKillFileRule } from './killFileRules';
import { getServer } from './servers';
import { listSubscriptions } from './subscriptions';
import { listThreadPage } from './threads';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };
const GROUP_NAMES = ['example.one', 'example.two'];
const CROSSPOST_GROUPS = GROUP_NAMES.join(',');

interface TestState extends ServerContext {
  undoStack: (() => Promise<unknown>)[];
}

type Operation = (state: TestState) => Promise<unknown>;

function selectItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

// Few ids make late parents, and so thread merges, frequent.
const articleIds = fc.nat(11).map((index) => `a${index}`);

const refreshOperations = fc
  .array(
    fc.record({
      id: articleIds,
      references: fc.array(articleIds, { maxLength: 2 }),
      group: fc.constantFrom(...GROUP_NAMES, CROSSPOST_GROUPS),
      subject: fc.constantFrom('one', 'Re: one', 'two', 'Re: two'),
      from: fc.constantFrom('ana@example.org', 'bo@example.org'),
    }),
    { minLength: 1, maxLength: 4 },
  )
  .map((articles): Operation => (state) => {
    for (const article of articles) {
      const isStored = state.fakeServer.spool.articles.has(formatMessageId(article.id));
      if (!isStored) state.addArticles([article]);
    }
    return state.refreshServer();
  });

const readOperations = fc
  .tuple(fc.nat(), fc.constantFrom('header', 'thread', 'group'), fc.boolean())
  .map(([index, kind, isRead]): Operation => async ({ database, listHeaders, undoStack }) => {
    const header = selectItem(await listHeaders(), index);
    if (!header) return;
    const id = { header: header.id, thread: header.rootId, group: header.subscriptionId }[kind];
    const headerIds = await setReadState(database, { kind, id }, isRead);
    if (isRead) undoStack.push(() => restoreUnreadState(database, headerIds));
  });

const rulePatterns = fc.oneof(
  fc.constantFrom(
    { kind: 'sender', pattern: 'bo@example.org' },
    { kind: 'subject', pattern: 'two' },
    { kind: 'crosspost', pattern: '2' },
  ),
  articleIds.map((id) => ({ kind: 'thread' as const, pattern: formatMessageId(id) })),
);

const addRuleOperations = fc
  .tuple(rulePatterns, fc.constantFrom(null, 1, 2))
  .map(([rulePattern, subscriptionId]): Operation => async ({ database, undoStack }) => {
    const ruleId = await saveKillFileRule(database, {
      ...rulePattern,
      subscriptionId,
      label: 'Rule',
    });
    undoStack.push(() => deleteKillFileRule(database, ruleId));
  });

const deleteRuleOperations = fc.nat().map((index): Operation => async ({ database, undoStack }) => {
  const rule = selectItem(await listKillFileRules(database), index);
  if (!rule) return;
  await deleteKillFileRule(database, rule.id);
  undoStack.push(() => saveKillFileRule(database, rule, rule.id));
});

const undoOperations = fc.constant<Operation>(async ({ undoStack }) => undoStack.pop()?.());

const operationLists = fc.array(
  fc.oneof(
    refreshOperations,
    readOperations,
    addRuleOperations,
    deleteRuleOperations,
    undoOperations,
  ),
  { minLength: 15, maxLength: 30 },
);

/** Runs random sequences of operations and calls `checkInvariant` after each operation. */
function assertInvariant(checkInvariant: (context: ServerContext) => Promise<void>) {
  const property = fc.asyncProperty(operationLists, async (operations) => {
    const state: TestState = { ...(await createServerContext()), undoStack: [] };
    for (const groupName of GROUP_NAMES) {
      state.fakeServer.spool.addGroup(groupName);
      await state.subscribeGroup(groupName);
    }
    for (const runOperation of operations) {
      await runOperation(state);
      await checkInvariant(state);
    }
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

function countUnread(headers: ArticleHeader[]): number {
  return headers.filter(({ isFiltered, isRead }) => !isFiltered && !isRead).length;
}

test('every thread, group and server count equals its unfiltered unread headers', () =>
  assertInvariant(async ({ database, server, listHeaders }) => {
    const headers = await listHeaders();
    expect((await getServer(database, server.id)).unreadCount).toBe(countUnread(headers));

    for (const { id: subscriptionId, unreadCount } of await listSubscriptions(
      database,
      server.id,
    )) {
      const groupHeaders = headers.filter((header) => header.subscriptionId === subscriptionId);
      expect(unreadCount).toBe(countUnread(groupHeaders));

      for (const thread of await listThreadPage(database, { kind: 'all', subscriptionId })) {
        const threadHeaders = headers.filter((header) => header.rootId === thread.rootId);
        expect(thread.unreadCount).toBe(countUnread(threadHeaders));
      }
    }
  }));

test('a header is filtered exactly when a current rule matches it', () =>
  assertInvariant(async ({ database, fakeServer, listHeaders }) => {
    const headers = await listHeaders();
    const rules = await listKillFileRules(database);
    const containsText = ({ messageId }: ArticleHeader, text: string) =>
      fakeServer.spool.articles.get(messageId)?.rawText.includes(text);

    function matchesRule(
      header: ArticleHeader,
      { subscriptionId, kind, pattern }: KillFileCriteria,
    ) {
      if (subscriptionId !== null && subscriptionId !== header.subscriptionId) return false;
      if (kind === 'sender') return header.fromAddress === pattern;
      if (kind === 'subject') return header.subject.includes(pattern);
      if (kind === 'crosspost') return containsText(header, CROSSPOST_GROUPS);
      return headers
        .filter((member) => member.rootId === header.rootId)
        .some(
          (member) =>
            member.messageId === pattern || containsText(member, `References: ${pattern}`),
        );
    }

    expect(headers.filter((header) => header.isFiltered)).toEqual(
      headers.filter((header) => rules.some((rule) => matchesRule(header, rule))),
    );
  }));
