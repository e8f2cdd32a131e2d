import { findBody } from '../../src/database/bodies';
import { removeSubscription } from '../../src/features/groups/groupActions';
import { loadBody } from '../../src/features/headers/bodyActions';
import { changeReadState } from '../../src/features/headers/headerActions';
import { submitServerForm } from '../../src/features/serverForm/serverFormActions';
import { removeServer } from '../../src/features/servers/serverActions';
import { startApp } from '../../src/features/shell/startApp';
import { getAttachmentDirectory } from '../../src/sync/filePaths';
import { openNodeSqlite } from '../support/openNodeSqlite';
import { createFaultContext, type FaultContext } from './support/faultContext';
import { fillDisk, interceptWrites } from './support/interceptWrites';
import { getFailure, isInProgress, STORING_OPERATIONS, type Operation } from './support/operations';
import { readFinalState } from './support/readFinalState';

jest.useFakeTimers();

async function createContextWithAttachment(): Promise<FaultContext> {
  const context = await createFaultContext();
  const header = await context.getHeader('a1');
  await context.store.dispatch(loadBody(header));
  const body = await findBody(context.database, header);
  const directory = getAttachmentDirectory(context.server.id, Number(body?.id));
  await context.adapters.cacheFiles.writeFile(`${directory}/attachment-1.bin`, new Uint8Array(1));
  return context;
}

const OPERATIONS: Operation[] = [
  ...STORING_OPERATIONS,
  {
    name: 'marking a group read',
    createContext: createFaultContext,
    runOperation: ({ store, subscriptionId }) =>
      getFailure(store.dispatch(changeReadState({ kind: 'group', id: subscriptionId }, true))),
  },
  {
    name: 'unsubscribing',
    createContext: createContextWithAttachment,
    runOperation: ({ store, subscriptionId }) =>
      getFailure(store.dispatch(removeSubscription(subscriptionId))),
  },
  {
    name: 'changing the host',
    createContext: createFaultContext,
    runOperation({ store, server }) {
      const settings = { ...server, host: 'other.example.org', requiresLogin: false };
      const input = { serverId: server.id, settings, password: null, isVerified: false };
      return getFailure(store.dispatch(submitServerForm(input)));
    },
  },
  {
    name: 'deleting the server',
    createContext: createContextWithAttachment,
    runOperation: ({ store, server }) => getFailure(store.dispatch(removeServer(server.id))),
  },
];

/** Starts the app again on what the database had committed. */
async function restartApp(context: FaultContext): Promise<FaultContext> {
  context.services.connections.disconnectAllServers();
  const { sqlite } = await context.adapters.openDatabase();
  if (sqlite.inTransaction) sqlite.exec('ROLLBACK');
  const connection = openNodeSqlite(sqlite.serialize());
  const adapters = { ...context.adapters, openDatabase: async () => connection };
  const { services, store } = await startApp(adapters);
  return { ...context, adapters, services, store, database: services.database };
}

describe.each(OPERATIONS)('$name', ({ createContext, runOperation }) => {
  const writeIndexes: number[] = [];
  let expectedState: unknown;

  /** Runs the operation up to a write that never completes. */
  function runUntilWrite(context: FaultContext, lastWriteIndex: number): Promise<void> {
    return new Promise((resolve) => {
      void interceptWrites(context.adapters, async (writeIndex) => {
        if (writeIndex < lastWriteIndex) return;
        resolve();
        await new Promise(() => {});
      }).then(() => runOperation(context));
    });
  }

  beforeAll(async () => {
    const context = await createContext();
    const stopIntercepting = await interceptWrites(context.adapters, (index) =>
      writeIndexes.push(index),
    );
    expect(await runOperation(context)).toBeUndefined();
    stopIntercepting();
    expect(writeIndexes).not.toEqual([]);
    expectedState = await readFinalState(context);
  });

  test('killed at any write equals a clean run after a restart and a retry', async () => {
    for (const writeIndex of writeIndexes) {
      const killedContext = await createContext();
      await runUntilWrite(killedContext, writeIndex);

      const context = await restartApp(killedContext);
      await runOperation(context);

      expect(await readFinalState(context)).toEqual(expectedState);
    }
  });

  test('with a disk that fills at any write ends with storageFull', async () => {
    for (const writeIndex of writeIndexes) {
      const context = await createContext();
      const freeDisk = await fillDisk(context.adapters, writeIndex);

      const failure = await runOperation(context);
      freeDisk();

      expect(failure).toMatchObject({ code: 'storageFull' });
      expect(await isInProgress(context)).toBe(false);
    }
  });

  test('with a disk that fills at any write equals a clean run after a retry', async () => {
    for (const writeIndex of writeIndexes) {
      const context = await createContext();
      const freeDisk = await fillDisk(context.adapters, writeIndex);
      await runOperation(context);
      freeDisk();

      await runOperation(context);

      expect(await readFinalState(context)).toEqual(expectedState);
    }
  });
});

test("SQLite's own error for a full disk is reported as storageFull", async () => {
  const { adapters, store, addArticles, refreshServer, getHeader } = await createFaultContext();
  addArticles([{ id: 'large', body: 'line\n'.repeat(50_000) }]);
  await refreshServer();
  // SQLite raises a limit below the current size to that size.
  (await adapters.openDatabase()).sqlite.pragma('max_page_count = 1');

  const failure = await getFailure(store.dispatch(loadBody(await getHeader('large'))));

  expect(failure).toMatchObject({ code: 'storageFull' });
});
