import { setReadState } from '../../src/database/headerFlags';
import { getSubscription } from '../../src/database/subscriptions';
import { listThreadPage } from '../../src/database/threads';
import { fetchGroupList } from '../../src/sync/fetchGroupList';
import {
  createGroupContext,
  createReplyChain,
  createRootArticles,
  createServerContext,
  type ServerContext,
} from '../support/testContext';

const SMALL_SIZE = 100;
const LARGE_SIZE = 1000;
const FETCH_ALL = { maxFetch: LARGE_SIZE + 1 };

// A step of a query plan that visits every header, or every header of one group.
const GROUP_SCAN = /^SCAN headers|^SEARCH headers .*headers_by_date \(subscription_id=\?\)/;

/** Counts what `operation` asks of SQLite. */
async function countDatabaseWork({ adapters }: ServerContext, operation: () => Promise<unknown>) {
  const connection = await adapters.openDatabase();
  const { queryRows } = connection;
  const work = { statementCount: 0, rowCount: 0, valueCount: 0, groupScanCount: 0 };
  jest.spyOn(connection, 'queryRows').mockImplementation(async (statement, parameters) => {
    const plan = await queryRows<{ detail: string }>(`EXPLAIN QUERY PLAN ${statement}`, parameters);
    const rows = await queryRows(statement, parameters);
    work.statementCount++;
    work.rowCount += rows.length;
    // A row can hold a JSON list of any length.
    work.valueCount += JSON.stringify(rows).split(',').length;
    work.groupScanCount += plan.filter(({ detail }) => GROUP_SCAN.test(detail)).length;
    return rows;
  });
  await operation();
  return work;
}

async function refreshTwentyHeaders(size: number) {
  const context = await createGroupContext(createRootArticles(size), FETCH_ALL);
  context.addArticles(
    createRootArticles(20).map(({ id }) => ({ id: `reply-${id}`, references: [id] })),
  );
  return countDatabaseWork(context, context.refreshServer);
}

async function openGroup(size: number) {
  const context = await createGroupContext(createRootArticles(size), FETCH_ALL);
  const { database, subscriptionId } = context;
  return countDatabaseWork(context, async () => {
    await getSubscription(database, subscriptionId);
    await listThreadPage(database, { kind: 'all', subscriptionId });
  });
}

async function markOneHeaderRead(size: number) {
  const context = await createGroupContext(createRootArticles(size), FETCH_ALL);
  const { id } = await context.getHeader('a1');
  return countDatabaseWork(context, () =>
    setReadState(context.database, { kind: 'header', id }, true),
  );
}

async function storeLateParent(size: number) {
  const orphan = { id: 'orphan', references: ['a1', 'late'] };
  const context = await createGroupContext([...createReplyChain(size), orphan], FETCH_ALL);
  context.addArticles([{ id: 'late', references: ['a1'] }]);
  return countDatabaseWork(context, context.refreshServer);
}

describe.each([
  ['a refresh of 20 headers', refreshTwentyHeaders],
  ['opening a group', openGroup],
  ['marking one header read', markOneHeaderRead],
  ['storing a late parent in a thread that fills the group', storeLateParent],
])('%s', (_description, countWork) => {
  test('takes the same statements and values in a group of ten times the size', async () => {
    expect(await countWork(LARGE_SIZE)).toEqual(await countWork(SMALL_SIZE));
  });

  test('does not scan the group', async () => {
    expect(await countWork(SMALL_SIZE)).toMatchObject({ groupScanCount: 0 });
  });
});

test('marking a group read scans it once and returns one row to JavaScript', async () => {
  const context = await createGroupContext(createRootArticles(SMALL_SIZE));

  const work = await countDatabaseWork(context, () =>
    setReadState(context.database, { kind: 'group', id: context.subscriptionId }, true),
  );

  expect(work).toMatchObject({ groupScanCount: 1, rowCount: 1 });
});

test('a first fetch takes fewer than one statement per twelve headers', async () => {
  const context = await createGroupContext([], FETCH_ALL);
  context.addArticles(createRootArticles(LARGE_SIZE));

  const { statementCount } = await countDatabaseWork(context, context.refreshServer);

  expect(statementCount).toBeLessThan(LARGE_SIZE / 12);
});

test('a refresh of 30 groups takes fewer than six statements per group', async () => {
  const context = await createServerContext();
  for (const { id } of createRootArticles(30)) {
    context.addArticles([{ id, group: `group.${id}` }]);
    await context.subscribeGroup(`group.${id}`);
  }

  const { statementCount } = await countDatabaseWork(context, context.refreshServer);

  expect(statementCount).toBeLessThan(6 * 30);
});

test('a group list takes fewer than one statement per twenty groups', async () => {
  const context = await createServerContext();
  for (let index = 0; index < LARGE_SIZE; index++) context.fakeServer.spool.addGroup(`g.${index}`);

  const { statementCount } = await countDatabaseWork(context, () =>
    fetchGroupList(context.services, context.server.id),
  );

  expect(statementCount).toBeLessThan(LARGE_SIZE / 20);
});
