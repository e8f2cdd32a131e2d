import { READ_ONLY_CREDENTIALS } from '../../dev/testCredentials';
import { listServers } from '../../src/database/servers';
import { getSubscription } from '../../src/database/subscriptions';
import { loadBody } from '../../src/features/headers/bodyActions';
import { changeReadState, undoMarkRead } from '../../src/features/headers/headerActions';
import { refreshSubscriptions } from '../../src/features/refresh/refreshActions';
import { deleteServer } from '../../src/sync/deleteServer';
import { postDraft } from '../../src/sync/postDraft';
import { unsubscribeGroup } from '../../src/sync/unsubscribeGroup';
import { DEFAULT_GROUP } from '../fakes/formatArticle';
import { DRAFT_ID } from '../support/draftFixtures';
import {
  createFaultContext,
  flushPromises,
  OTHER_GROUP,
  type FaultContext,
} from './support/faultContext';
import { readFinalState } from './support/readFinalState';

jest.useFakeTimers();

const MICROTASK_STEP = 11;

type Task = (context: FaultContext) => Promise<unknown>;

async function createContext(): Promise<FaultContext> {
  const context = await createFaultContext();
  context.addArticles([{ id: 'new' }, { id: 'other', group: OTHER_GROUP }]);
  return context;
}

/** Starts `secondTask` ever later during `firstTask`, and yields each context once both have ended. */
async function* interleaveTasks(firstTask: Task, secondTask: Task) {
  let hasFirstEnded = false;
  for (let microtaskCount = 0; !hasFirstEnded; microtaskCount += MICROTASK_STEP) {
    const context = await createContext();
    let isSettled = false;
    const firstResult = Promise.allSettled([firstTask(context)]).then(() => (isSettled = true));
    for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
    hasFirstEnded = isSettled;
    await Promise.allSettled([firstResult, secondTask(context)]);
    await flushPromises();
    yield context;
  }
}

const refreshGroups: Task = ({ store, server }) =>
  store.dispatch(refreshSubscriptions({ serverId: server.id }));
const sendDraft: Task = ({ services }) => postDraft(services, DRAFT_ID);
const removeServer: Task = ({ services, server }) => deleteServer(services, server.id);
const removeGroup: Task = ({ services, subscriptionId }) =>
  unsubscribeGroup(services, subscriptionId);
const changePassword: Task = ({ editServer }) => editServer({});

test.each([
  ['during a refresh', refreshGroups, removeServer],
  ['before a refresh', removeServer, refreshGroups],
  ['during a post', sendDraft, removeServer],
  ['during an edit', changePassword, removeServer],
  ['before an edit', removeServer, changePassword],
])(
  'deleting a server %s leaves no row, secret or connection',
  async (_name, firstTask, secondTask) => {
    for await (const { adapters, database, fakeServer } of interleaveTasks(firstTask, secondTask)) {
      expect(await listServers(database)).toEqual([]);
      expect(adapters.secureStore.items.size).toBe(0);
      expect(fakeServer.openConnections.size).toBe(0);
    }
  },
);

test('unsubscribing during a refresh stores only the other group', async () => {
  for await (const { listHeaders } of interleaveTasks(refreshGroups, removeGroup)) {
    expect(await listHeaders()).toMatchObject([{ groupName: OTHER_GROUP }]);
  }
});

test('unsubscribing during a body fetch stores no body', async () => {
  const fetchBody: Task = async ({ store, getHeader }) =>
    store.dispatch(loadBody(await getHeader('a1')));

  for await (const { database } of interleaveTasks(fetchBody, removeGroup)) {
    expect(await database.runQuery('SELECT id FROM bodies')).toEqual([]);
  }
});

test('editing the credentials during a refresh reports no failure', async () => {
  for await (const { store } of interleaveTasks(refreshGroups, changePassword)) {
    expect(store.getState().refresh).toEqual({
      refreshingSubscriptionIds: [],
      failuresByServerId: {},
    });
  }
});

test('after the credentials are edited during a refresh, the next one logs in with them', async () => {
  const { username } = READ_ONLY_CREDENTIALS;
  const changeUsername: Task = ({ editServer }) => editServer({ username });

  for await (const { fakeServer, refreshServer } of interleaveTasks(
    refreshGroups,
    changeUsername,
  )) {
    fakeServer.credentials = READ_ONLY_CREDENTIALS;
    await refreshServer();

    expect(fakeServer.commands).toContain(`AUTHINFO USER ${username}`);
  }
});

test("changing the host during a refresh keeps none of the old host's numbers", async () => {
  const changeHost: Task = ({ editServer }) => editServer({ host: 'other.example.org' });

  for await (const context of interleaveTasks(refreshGroups, changeHost)) {
    const headers = await context.listHeaders();

    expect(headers.filter(({ articleNumber }) => articleNumber !== null)).toEqual([]);
    expect(await getSubscription(context.database, context.subscriptionId)).toMatchObject({
      highWater: 0,
    });
  }
});

test('two concurrent refreshes equal one', async () => {
  const refreshServer: Task = (context) => context.refreshServer();
  const cleanContext = await createContext();
  await refreshServer(cleanContext);
  const expectedState = await readFinalState(cleanContext);

  for await (const context of interleaveTasks(refreshServer, refreshServer)) {
    expect(await readFinalState(context)).toEqual(expectedState);
  }
});

test('sending a draft twice at once posts it once', async () => {
  for await (const { fakeServer } of interleaveTasks(sendDraft, sendDraft)) {
    expect(fakeServer.postedArticles).toHaveLength(1);
  }
});

test('Undo also restores a crossposted copy that arrived after Mark group read', async () => {
  const context = await createFaultContext();
  const { store, subscriptionId } = context;
  context.addArticles([{ id: 'crosspost', group: `${DEFAULT_GROUP},example.third` }]);
  await context.refreshServer();
  const headerIds = await store.dispatch(
    changeReadState({ kind: 'group', id: subscriptionId }, true),
  );
  await context.subscribeGroup('example.third');
  await context.refreshServer();

  await store.dispatch(undoMarkRead(headerIds));

  expect((await context.listHeaders()).filter(({ isRead }) => isRead)).toEqual([]);
});
