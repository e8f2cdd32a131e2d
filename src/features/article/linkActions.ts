import { findHeaderByNumber } from '../../database/headerLookups';
import { listHeadersByMessageId } from '../../database/headers';
import { getServer, listServers, type Server } from '../../database/servers';
import { listSubscriptions, type Subscription } from '../../database/subscriptions';
import { fetchMessageId } from '../../nntp/fetchMessageId';
import { AppError } from '../../primitives/AppError';
import { invalidateTags } from '../../store/baseApi';
import type { AppThunk } from '../../store/createStore';
import {
  fetchUnlistedArticle,
  storeUnlistedArticle,
  type UnlistedArticle,
} from '../../sync/fetchUnlistedArticle';
import { subscribeByName } from '../groupBrowser/groupBrowserActions';
import type { HostInput } from '../serverForm/parseHostInput';
import type { NewsUrl } from './parseNewsUrl';

export type LinkDestination =
  | { kind: 'message'; headerId: number }
  | { kind: 'threadList'; subscriptionId: number }
  | { kind: 'groupBrowser'; serverId: string };

/** How resolving a link asks for the user's consent and shows that it is waiting. */
export interface LinkPrompts {
  confirmSubstituteServer(authority: HostInput, server: Server): Promise<boolean>;
  confirmSubscription(groupName: string, server: Server): Promise<boolean>;
  reportDelay<Result>(request: Promise<Result>): Promise<Result>;
}

/** Stores the article in the group, updates the lists and returns the header id. */
export function addUnlistedArticle(
  subscriptionId: number,
  article: UnlistedArticle,
): AppThunk<number> {
  return async (dispatch, _getState, { database }) => {
    const headerId = await database.runTransaction((sql) =>
      storeUnlistedArticle(sql, subscriptionId, article),
    );
    dispatch(invalidateTags(['Header', 'Count']));
    return headerId;
  };
}

/** A saved server is always contacted with its own port and TLS setting, never with the URL's. */
function selectServer(
  currentServerId: string,
  authority: HostInput | null,
  prompts: LinkPrompts,
): AppThunk<Server | null> {
  return async (_dispatch, _getState, { database }) => {
    const currentServer = await getServer(database, currentServerId);
    if (!authority || authority.host === currentServer.host) return currentServer;
    const namedServer = (await listServers(database)).find(({ host }) => host === authority.host);
    if (namedServer) return namedServer;
    return (await prompts.confirmSubstituteServer(authority, currentServer)) ? currentServer : null;
  };
}

/** Returns a subscription to one of `groupNames`, after offering the first when there is none. */
function selectSubscription(
  server: Server,
  groupNames: string[],
  prompts: LinkPrompts,
): AppThunk<Subscription | null> {
  return async (dispatch, _getState, { database }) => {
    async function findMatchingSubscription() {
      const subscriptions = await listSubscriptions(database, server.id);
      return subscriptions.find(({ name }) => groupNames.includes(name)) ?? null;
    }
    const subscription = await findMatchingSubscription();
    if (subscription) return subscription;
    const [groupName] = groupNames;
    if (!groupName) throw new AppError('noSuchGroup', 'Article has no Newsgroups header');
    if (!(await prompts.confirmSubscription(groupName, server))) return null;
    if (!(await prompts.reportDelay(dispatch(subscribeByName(server.id, groupName))))) {
      throw new AppError('noSuchGroup', `Server does not carry ${groupName}`);
    }
    return findMatchingSubscription();
  };
}

function resolveMessageId(
  server: Server,
  messageId: string,
  prompts: LinkPrompts,
): AppThunk<LinkDestination | null> {
  return async (dispatch, _getState, services) => {
    const headers = await listHeadersByMessageId(services.database, [messageId]);
    const header = headers.find(({ serverId }) => serverId === server.id) ?? headers[0];
    if (header) return { kind: 'message', headerId: header.id };
    const article = await prompts.reportDelay(
      fetchUnlistedArticle(services, { serverId: server.id, messageId }),
    );
    const subscription = await dispatch(selectSubscription(server, article.newsgroups, prompts));
    if (!subscription) return null;
    const headerId = await dispatch(addUnlistedArticle(subscription.id, article));
    return { kind: 'message', headerId };
  };
}

/** Stores what `url` refers to and returns where to show it. Null means that the user declined. */
export function resolveNewsUrl(
  currentServerId: string,
  { authority, target }: NewsUrl,
  prompts: LinkPrompts,
): AppThunk<LinkDestination | null> {
  return async (dispatch, _getState, { connections, database }) => {
    const server = await dispatch(selectServer(currentServerId, authority, prompts));
    if (!server) return null;
    if (target.kind === 'groupList') return { kind: 'groupBrowser', serverId: server.id };
    if (target.kind === 'article') {
      return dispatch(resolveMessageId(server, target.messageId, prompts));
    }

    const { groupName, articleNumber } = target;
    const subscription = await dispatch(selectSubscription(server, [groupName], prompts));
    if (!subscription) return null;
    // Each server numbers its articles differently, so a number means nothing on a substitute.
    const isSubstituteServer = authority !== null && authority.host !== server.host;
    if (articleNumber === undefined || isSubstituteServer) {
      return { kind: 'threadList', subscriptionId: subscription.id };
    }
    const header = await findHeaderByNumber(database, subscription.id, articleNumber);
    if (header) return { kind: 'message', headerId: header.id };
    const client = connections.getClient(server.id, 'interactive');
    const messageId = await prompts.reportDelay(
      fetchMessageId(client, subscription.rawName, articleNumber),
    );
    return dispatch(resolveMessageId(server, messageId, prompts));
  };
}
