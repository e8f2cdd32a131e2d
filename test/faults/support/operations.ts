import { TEST_CREDENTIALS } from '../../../dev/testCredentials';
import { listUnsentDrafts } from '../../../src/database/drafts';
import { downloadUnreadBodies } from '../../../src/features/download/downloadActions';
import { sendDraft } from '../../../src/features/drafts/draftActions';
import { downloadGroupList } from '../../../src/features/groupBrowser/groupBrowserActions';
import { openArticle } from '../../../src/features/message/messageActions';
import { refreshSubscriptions } from '../../../src/features/refresh/refreshActions';
import { testServerForm } from '../../../src/features/serverForm/serverFormActions';
import { convertToFailure, type Failure } from '../../../src/primitives/AppError';
import { DEFAULT_GROUP } from '../../fakes/formatArticle';
import { createReplyChain } from '../../support/testContext';
import { createFaultContext, OTHER_GROUP, type FaultContext } from './faultContext';

export interface Operation {
  name: string;
  createContext(): Promise<FaultContext>;
  /** Dispatches what the screen does and returns the failure that the screen would show. */
  runOperation(context: FaultContext): Promise<Failure | undefined>;
}

export function getFailure(promise: Promise<unknown>): Promise<Failure | undefined> {
  return promise.then(() => undefined, convertToFailure);
}

/** The gap in the article numbers makes a refresh take several batches. */
async function createContextWithNewArticles(): Promise<FaultContext> {
  const context = await createFaultContext();
  context.addArticles(createReplyChain(3, 'b'));
  const group = context.fakeServer.spool.groups.get(DEFAULT_GROUP);
  context.fakeServer.spool.addGroup(DEFAULT_GROUP, { ...group, nextNumber: 200 });
  context.addArticles([{ id: 'c', references: ['b3'], group: `${DEFAULT_GROUP},${OTHER_GROUP}` }]);
  return context;
}

export const STORING_OPERATIONS: Operation[] = [
  {
    name: 'loading the group list',
    createContext: createFaultContext,
    async runOperation({ store, server }) {
      await store.dispatch(downloadGroupList(server.id));
      const download = store.getState().groupList[server.id];
      return download?.status === 'failed' ? download.failure : undefined;
    },
  },
  {
    name: 'a refresh',
    createContext: createContextWithNewArticles,
    runOperation: ({ store, server }) =>
      store.dispatch(refreshSubscriptions({ serverId: server.id })),
  },
  {
    name: 'opening an article',
    createContext: createFaultContext,
    runOperation({ store }) {
      const firstHeaderId = 1;
      return getFailure(store.dispatch(openArticle(firstHeaderId)));
    },
  },
  {
    name: 'an offline download',
    createContext: createFaultContext,
    async runOperation({ store, server, subscriptionId }) {
      const request = { serverId: server.id, subscriptionIds: [subscriptionId] };
      return (await store.dispatch(downloadUnreadBodies(request)))?.failure;
    },
  },
  {
    name: 'posting',
    createContext: createFaultContext,
    async runOperation({ store, database }) {
      const [draft] = await listUnsentDrafts(database);
      return draft && getFailure(store.dispatch(sendDraft(draft)));
    },
  },
];

export const NETWORK_OPERATIONS: Operation[] = [
  ...STORING_OPERATIONS,
  {
    name: 'testing the connection',
    createContext: createFaultContext,
    runOperation({ store, server }) {
      const { password } = TEST_CREDENTIALS;
      return getFailure(store.dispatch(testServerForm({ settings: server, password })));
    },
  },
];

/** True while any screen would show a progress indicator. */
export async function isInProgress({ store, database, server }: FaultContext): Promise<boolean> {
  const { refresh, groupList, download } = store.getState();
  const drafts = await listUnsentDrafts(database);
  return (
    refresh.refreshingSubscriptionIds.length > 0 ||
    groupList[server.id]?.status === 'loading' ||
    download[server.id]?.isRunning === true ||
    drafts.some(({ state }) => state === 'sending')
  );
}
