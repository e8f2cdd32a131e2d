import type { ArticleKey } from '../../database/bodies';
import { listHeadersByMessageId } from '../../database/headers';
import { getServer } from '../../database/servers';
import { AppError } from '../../primitives/AppError';
import { invalidateTags } from '../../store/baseApi';
import type { AppThunk } from '../../store/createStore';
import { fetchBodies, type FetchBodiesOptions } from '../../sync/fetchBodies';
import { patchCachedRows } from './patchCachedRows';

/** The tag of every query that reads the body of `messageId`. */
export function getBodyTag(messageId: string) {
  return { type: 'Body', id: messageId } as const;
}

/** Runs fetchBodies and updates the screens as bodies arrive. */
export function loadBodies(
  serverId: string,
  messageIds: string[],
  options: FetchBodiesOptions,
): AppThunk<Map<string, AppError>> {
  return (dispatch, _getState, services) =>
    fetchBodies(services, serverId, messageIds, {
      ...options,
      async onBatchStored(storedIds) {
        dispatch(invalidateTags(storedIds.map(getBodyTag)));
        const headers = await listHeadersByMessageId(services.database, storedIds);
        await dispatch(patchCachedRows(headers.map(({ id }) => id)));
        await options.onBatchStored?.(storedIds);
      },
    });
}

/** Stores the body that the user is waiting on, or throws the reason why it is unavailable. */
export function loadBody({ serverId, messageId }: ArticleKey): AppThunk {
  return async (dispatch) => {
    const errors = await dispatch(loadBodies(serverId, [messageId], { role: 'interactive' }));
    const error = errors.get(messageId);
    if (error) throw error;
  };
}

/** Stores bodies ahead of need. A connection error is left for the screen that opens one to show. */
export function prefetchBodies(serverId: string, messageIds: string[]): AppThunk {
  return async (dispatch, _getState, { database }) => {
    try {
      if ((await getServer(database, serverId)).hasAuthFailed) return;
      await dispatch(loadBodies(serverId, messageIds, { role: 'bulk' }));
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
    }
  };
}
