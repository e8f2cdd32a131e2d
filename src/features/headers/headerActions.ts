import type { Sql } from '../../database/Database';
import {
  restoreUnreadState,
  setFavourite,
  setReadState,
  setWatched,
  type ReadTarget,
} from '../../database/headerFlags';
import type { ArticleHeader } from '../../database/headers';
import { invalidateTags } from '../../store/baseApi';
import type { AppThunk } from '../../store/createStore';
import { prefetchBodies } from './bodyActions';
import { patchCachedRows } from './patchCachedRows';

/** Runs `changeRows` in a transaction and shows the result. It returns the changed header ids. */
function updateHeaders(changeRows: (sql: Sql) => Promise<number[]>): AppThunk<number[]> {
  return async (dispatch, _getState, { database }) => {
    const headerIds = await database.runTransaction(changeRows);
    await dispatch(patchCachedRows(headerIds));
    return headerIds;
  };
}

export function changeReadState(target: ReadTarget, isRead: boolean): AppThunk<number[]> {
  return updateHeaders((sql) => setReadState(sql, target, isRead));
}

/** Takes the ids that changeReadState returned. */
export function undoMarkRead(headerIds: number[]): AppThunk<number[]> {
  return updateHeaders((sql) => restoreUnreadState(sql, headerIds));
}

/** A new favourite's body is stored, so that it outlives the article's expiry on the server. */
export function toggleFavourite(header: ArticleHeader): AppThunk {
  return async (dispatch) => {
    await dispatch(updateHeaders((sql) => setFavourite(sql, header.id, !header.isFavourite)));
    if (!header.isFavourite) await dispatch(prefetchBodies(header.serverId, [header.messageId]));
  };
}

/** `isWatched` is the thread's current state. */
export function toggleWatched(rootId: number, isWatched: boolean): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.runTransaction((sql) => setWatched(sql, rootId, !isWatched));
    // The list of watched threads gains or loses a row, which a patch cannot do.
    dispatch(invalidateTags(['Header', 'Count']));
  };
}
