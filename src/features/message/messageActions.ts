import { getHeader, listHeadersById, type ArticleHeader } from '../../database/headers';
import { hasErrorCode } from '../../primitives/AppError';
import type { AppThunk } from '../../store/createStore';
import { fetchUnlistedArticle } from '../../sync/fetchUnlistedArticle';
import { addUnlistedArticle } from '../article/linkActions';
import { loadBody, prefetchBodies } from '../headers/bodyActions';
import { changeReadState, undoMarkRead } from '../headers/headerActions';
import type { Parent } from './findParent';
import { findAdjacentMessageId, findNextUnreadId, type ReadingPosition } from './readingOrder';

/** Marks the article read and stores its body. A failure that a retry can fix reverts the mark. */
export function openArticle(headerId: number): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const header = await getHeader(database, headerId);
    const [markResult, loadResult] = await Promise.allSettled([
      dispatch(changeReadState({ kind: 'header', id: headerId }, true)),
      dispatch(loadBody(header)),
    ]);
    if (markResult.status === 'rejected') throw markResult.reason;
    if (loadResult.status === 'fulfilled') return;
    const isPermanent = hasErrorCode(loadResult.reason, 'noSuchArticle', 'limitExceeded');
    if (!isPermanent) await dispatch(undoMarkRead(markResult.value));
    throw loadResult.reason;
  };
}

/** Returns the parent's header id, after fetching it into the group of `child` when not cached. */
export function loadParent(child: ArticleHeader, parent: Parent): AppThunk<number> {
  return async (dispatch, _getState, services) => {
    if (parent.isCached) return parent.headerId;
    const key = { serverId: child.serverId, messageId: parent.messageId };
    const article = await fetchUnlistedArticle(services, key);
    return dispatch(addUnlistedArticle(child.subscriptionId, article));
  };
}

/** Stores the bodies that Next message and Next unread would open. */
export function prefetchNextArticles(position: ReadingPosition): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const headerIds = [
      await findAdjacentMessageId(database, position, 'next'),
      await findNextUnreadId(database, position),
    ].filter((headerId) => headerId !== undefined);
    const messageIds = (await listHeadersById(database, headerIds))
      .filter(({ bodyState }) => bodyState === 'none')
      .map(({ messageId }) => messageId);
    await dispatch(prefetchBodies(position.header.serverId, messageIds));
  };
}
