import { listStoredMessageIds } from '../../database/bodies';
import { listHeadersById, type BodyState } from '../../database/headers';
import { listPendingBodies } from '../../database/pendingBodies';
import { convertToFailure } from '../../primitives/AppError';
import type { AppThunk } from '../../store/createStore';
import {
  downloadCancelled,
  downloadCountsAdded,
  downloadEnded,
  downloadQueueTaken,
  downloadRequested,
  type Download,
  type DownloadRequest,
} from '../../store/downloadSlice';
import { loadBodies } from '../headers/bodyActions';
import { splitIntoWindows } from './splitIntoWindows';

function getTaskKey(serverId: string): string {
  return `download:${serverId}`;
}

function downloadWindow(serverId: string, headerIds: number[], signal: AbortSignal): AppThunk {
  return async (dispatch, _getState, { database }) => {
    // Articles may have been read, muted, prefetched or deleted since they were listed.
    const messageIds = (await listHeadersById(database, headerIds))
      .filter(
        ({ isRead, isFiltered, bodyState }) => !isRead && !isFiltered && bodyState !== 'loaded',
      )
      .map(({ messageId }) => messageId);
    const skippedCount = headerIds.length - messageIds.length;
    dispatch(downloadCountsAdded({ serverId, totalCount: -skippedCount }));

    const errors = await dispatch(
      loadBodies(serverId, messageIds, {
        role: 'bulk',
        signal,
        async onBatchStored(answeredIds) {
          const storedIds = await listStoredMessageIds(database, serverId, answeredIds);
          dispatch(downloadCountsAdded({ serverId, storedCount: storedIds.length }));
        },
      }),
    );
    const missingCount = [...errors.values()].filter(({ code }) => code === 'noSuchArticle').length;
    dispatch(
      downloadCountsAdded({ serverId, missingCount, refusedCount: errors.size - missingCount }),
    );
  };
}

function downloadQueuedGroups(serverId: string, download: Download): AppThunk {
  return (dispatch, _getState, { database, tasks }) =>
    tasks.runTask(getTaskKey(serverId), async (signal) => {
      dispatch(downloadQueueTaken(serverId));
      // An automatic retry would transfer an oversized article again after every refresh.
      const bodyStates: BodyState[] = download.isAutomatic ? ['none'] : ['none', 'error'];
      const bodies = await listPendingBodies(database, download.queuedSubscriptionIds, bodyStates);
      dispatch(downloadCountsAdded({ serverId, totalCount: bodies.length }));
      for (const windowBodies of splitIntoWindows(bodies)) {
        const headerIds = windowBodies.map(({ headerId }) => headerId);
        await dispatch(downloadWindow(serverId, headerIds, signal));
      }
    });
}

/**
 * Stores the unread bodies of the requested groups and returns the ended download, which records
 * any failure. While the server has a running download, the request joins it and returns undefined.
 */
export function downloadUnreadBodies(request: DownloadRequest): AppThunk<Download | undefined> {
  return async (dispatch, getState) => {
    const { serverId } = request;
    const getDownload = () => getState().download[serverId];
    const wasRunning = getDownload()?.isRunning;
    dispatch(downloadRequested(request));
    if (wasRunning) return undefined;

    try {
      let download = getDownload();
      while (download?.queuedSubscriptionIds.length) {
        await dispatch(downloadQueuedGroups(serverId, download));
        download = getDownload();
      }
      dispatch(downloadEnded({ serverId }));
    } catch (error) {
      dispatch(downloadEnded({ serverId, failure: convertToFailure(error) }));
    }

    const result = getDownload();
    if (!result?.isCancelled || result.queuedSubscriptionIds.length === 0) return result;
    // These groups were requested after Cancel.
    return dispatch(
      downloadUnreadBodies({ serverId, subscriptionIds: result.queuedSubscriptionIds }),
    );
  };
}

export function cancelDownload(serverId: string): AppThunk {
  return async (dispatch, _getState, { tasks }) => {
    dispatch(downloadCancelled(serverId));
    tasks.cancelTask(getTaskKey(serverId));
  };
}

/** Downloads if `offlineDownloadMode` allows the current network, and stops when it no longer does. */
export function downloadAfterRefresh(serverId: string, subscriptionIds: number[]): AppThunk {
  return async (dispatch, getState, { adapters: { network } }) => {
    const isDownloadAllowed = () => {
      const mode = getState().settings.offlineDownloadMode;
      return mode === 'always' || (mode === 'wifi' && network.getState().isWifi);
    };
    if (!isDownloadAllowed()) return;

    const removeListener = network.addListener(() => {
      const isAutomatic = getState().download[serverId]?.isAutomatic;
      if (isAutomatic && !isDownloadAllowed()) void dispatch(cancelDownload(serverId));
    });
    await dispatch(downloadUnreadBodies({ serverId, subscriptionIds, isAutomatic: true }));
    removeListener();
  };
}
