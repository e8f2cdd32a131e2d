import fc from 'fast-check';
import { createGroupContext } from '../../test/support/testContext';
import { splitIntoBatches } from '../primitives/splitIntoBatches';
import { buildThreads, type ThreadPosition } from '../threading/buildThreads';
import type { ArticleHeader } from './headers';
import { decodeHeaderFields } from './headerText';
import type { NewHeader } from './insertHeaderRows';
import { deleteHeaders, storeHeaders } from './storeHeaders';
import { getSubscription } from './subscriptions';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

// Few ids and subjects make cycles, missing parents and subject matches frequent.
const messageIds = fc.nat(15).map((index) => `<${index}@example.org>`);
const headerLists = fc.uniqueArray(
  fc
    .record({
      messageId: messageIds,
      references: fc.array(messageIds, { maxLength: 2 }),
      subject: fc.constantFrom('One', 'Re: One', 'Two', 'Re: Two', 'Re:'),
      date: fc.nat(5),
    })
    .map((fields): Omit<NewHeader, 'subscriptionId'> => ({
      ...fields,
      text: decodeHeaderFields(fields.subject, 'ana@example.org', 'utf-8'),
      articleNumber: null,
      byteCount: 0,
      lineCount: 0,
      groupCount: 1,
    })),
  { selector: (header) => header.messageId, minLength: 4, maxLength: 14 },
);
const batchSizes = fc.integer({ min: 1, max: 4 });

async function storeInBatches(headers: Omit<NewHeader, 'subscriptionId'>[], batchSize: number) {
  const context = await createGroupContext();
  const { subscriptionId } = context;
  const groupHeaders = headers.map((header) => ({ ...header, subscriptionId }));
  for (const batch of splitIntoBatches(groupHeaders, batchSize)) {
    await context.database.runTransaction((sql) => storeHeaders(sql, batch));
  }
  return context;
}

function getPositions(headers: ArticleHeader[]): Set<Partial<ThreadPosition>> {
  const getMessageId = (id: number | null) => headers.find((header) => header.id === id)?.messageId;
  return new Set(
    headers.map(({ messageId, rootId, parentId, depth }) => ({
      messageId,
      rootId: getMessageId(rootId),
      parentId: getMessageId(parentId) ?? null,
      depth,
    })),
  );
}

test('moves a child under a parent that arrives later', async () => {
  const context = await createGroupContext([{ id: 'child', references: ['parent'] }]);
  context.addArticles([{ id: 'parent' }]);

  await context.refreshServer();

  const { id } = await context.getHeader('parent');
  expect(await context.getHeader('child')).toMatchObject({ parentId: id, rootId: id, depth: 1 });
});

test('gives the root of a reference cycle its parent when a later article opens the cycle', async () => {
  const context = await createGroupContext([
    { id: 'first', references: ['second'] },
    { id: 'second', references: ['first', 'late'] },
  ]);
  context.addArticles([{ id: 'late' }]);

  await context.refreshServer();

  const { id } = await context.getHeader('second');
  expect(await context.getHeader('first')).toMatchObject({ parentId: id, depth: 2 });
});

test('threads like buildThreads in any arrival order', async () => {
  await fc.assert(
    fc.asyncProperty(headerLists, batchSizes, async (headers, batchSize) => {
      const { listHeaders } = await storeInBatches(headers, batchSize);

      expect(getPositions(await listHeaders())).toEqual(new Set(buildThreads(headers)));
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps the group counts equal to the stored rows in any arrival order', async () => {
  await fc.assert(
    fc.asyncProperty(headerLists, batchSizes, async (headers, batchSize) => {
      const { database, subscriptionId } = await storeInBatches(headers, batchSize);

      expect(await getSubscription(database, subscriptionId)).toMatchObject({
        unreadCount: headers.length,
        threadCount: buildThreads(headers).filter(({ depth }) => depth === 0).length,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('threads the remainder like buildThreads after a deletion', async () => {
  await fc.assert(
    fc.asyncProperty(headerLists, fc.array(messageIds), async (headers, deletedIds) => {
      const { database, listHeaders } = await storeInBatches(headers, 3);
      const isDeleted = ({ messageId }: { messageId: string }) => deletedIds.includes(messageId);
      const headerIds = (await listHeaders()).filter(isDeleted).map(({ id }) => id);

      await database.runTransaction((sql) => deleteHeaders(sql, headerIds));

      const remainingHeaders = headers.filter((header) => !isDeleted(header));
      expect(getPositions(await listHeaders())).toEqual(new Set(buildThreads(remainingHeaders)));
    }),
    PROPERTY_OPTIONS,
  );
});
