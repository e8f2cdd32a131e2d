import { queryHeaders } from '../../src/database/headers';
import type { ServerSettings } from '../../src/database/servers';
import { requireFirstRow } from '../../src/database/statements';
import { upsertSubscription } from '../../src/database/subscriptions';
import { refreshGroups } from '../../src/sync/refreshGroups';
import { saveServer } from '../../src/sync/saveServer';
import { createServices, type Services } from '../../src/sync/services';
import { FakeNntpServer } from '../fakes/FakeNntpServer';
import {
  DEFAULT_GROUP,
  formatArticle,
  formatMessageId,
  type ArticleFields,
} from '../fakes/formatArticle';
import { createTestAdapters } from './createTestAdapters';
import { TEST_SERVER_SETTINGS } from './testServerSettings';

const openServices: Services[] = [];

afterEach(() => {
  for (const { connections } of openServices.splice(0)) connections.disconnectAllServers();
});

/** A fresh install, and a fake server at the host of TEST_SERVER_SETTINGS. */
export async function createEmptyContext() {
  const adapters = createTestAdapters();
  const services = await createServices(adapters);
  const fakeServer = new FakeNntpServer();
  adapters.network.serversByHost.set(TEST_SERVER_SETTINGS.host, fakeServer);
  openServices.push(services);

  /** Adds articles to the fake server. Default dates increase by one minute per article. */
  function addArticles(articles: ArticleFields[]) {
    for (const article of articles) {
      const date = Date.UTC(2026, 0, 5, 0, fakeServer.spool.articles.size);
      fakeServer.spool.addArticle(formatArticle({ date, ...article }));
    }
  }
  return { adapters, services, database: services.database, fakeServer, addArticles };
}

type ServerOptions = Partial<ServerSettings> & { password?: string };

/** An install with one saved server and no subscription. */
export async function createServerContext({ password, ...settings }: ServerOptions = {}) {
  const context = await createEmptyContext();
  const { services, database } = context;
  const server = await saveServer(services, {
    settings: { ...TEST_SERVER_SETTINGS, ...settings },
    password: password ?? null,
    isVerified: false,
  });
  return {
    ...context,
    server,
    subscribeGroup: (groupName: string) => upsertSubscription(database, server, groupName),
    refreshServer: () => refreshGroups(services, server.id),
    /** Returns every stored header, by group and article number. */
    listHeaders: () => queryHeaders(database, 'ORDER BY subscription_id, article_number', []),
    /** Returns the stored header of the article whose `id` field was `articleId`. */
    async getHeader(articleId: string) {
      const headers = await queryHeaders(database, 'WHERE message_id = ?', [
        formatMessageId(articleId),
      ]);
      return requireFirstRow(headers, `Header of article ${articleId}`);
    },
  };
}

/** An install that is subscribed to DEFAULT_GROUP and has fetched the headers of `articles`. */
export async function createGroupContext(articles: ArticleFields[] = [], options?: ServerOptions) {
  const context = await createServerContext(options);
  context.fakeServer.spool.addGroup(DEFAULT_GROUP);
  context.addArticles(articles);
  const subscriptionId = await context.subscribeGroup(DEFAULT_GROUP);
  await context.refreshServer();
  return { ...context, subscriptionId };
}

/** Returns `count` root articles with the ids `${prefix}1`, `${prefix}2` and so on. */
export function createRootArticles(count: number, prefix = 'a'): ArticleFields[] {
  return Array.from({ length: count }, (_, index) => ({ id: `${prefix}${index + 1}` }));
}

/** Returns `count` articles like createRootArticles, each of which replies to the one before it. */
export function createReplyChain(count: number, prefix = 'a'): ArticleFields[] {
  return createRootArticles(count, prefix).map((article, index) => ({
    ...article,
    subject: index === 0 ? 'Chain' : 'Re: Chain',
    references: index === 0 ? [] : [`${prefix}${index}`],
  }));
}

export type ServerContext = Awaited<ReturnType<typeof createServerContext>>;
