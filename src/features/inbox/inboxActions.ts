import { listPrefetchMessageIds, type InboxListKind } from '../../database/inbox';
import { listServers } from '../../database/servers';
import type { AppThunk } from '../../store/createStore';
import { prefetchBodies } from '../headers/bodyActions';

function prefetchListBodies(kind: InboxListKind, serverId: string): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const messageIds = await listPrefetchMessageIds(database, kind, serverId);
    if (messageIds.length > 0) await dispatch(prefetchBodies(serverId, messageIds));
  };
}

/** Fetches the bodies of new replies, for their excerpts. It runs after each refresh. */
export function prefetchReplyBodies(serverId: string): AppThunk {
  return prefetchListBodies('replies', serverId);
}

/** Fetches, from every server, the bodies that the list still lacks for its excerpts. */
export function prefetchExcerptBodies(kind: InboxListKind): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const servers = await listServers(database);
    await Promise.all(servers.map(({ id }) => dispatch(prefetchListBodies(kind, id))));
  };
}
