import { getServer } from '../../database/servers';
import { listSubscriptions, type Subscription } from '../../database/subscriptions';
import { convertToFailure, hasErrorCode, type Failure } from '../../primitives/AppError';
import { throttleCalls } from '../../primitives/throttleCalls';
import { invalidateTags } from '../../store/baseApi';
import type { AppDispatch, AppThunk } from '../../store/createStore';
import { refreshEnded, refreshStarted } from '../../store/refreshSlice';
import { fetchOlderHeaders } from '../../sync/fetchOlderHeaders';
import { refreshGroups } from '../../sync/refreshGroups';
import { downloadAfterRefresh } from '../download/downloadActions';
import { prefetchReplyBodies } from '../inbox/inboxActions';
import { applyRetentionAfterRefresh } from '../storage/storageActions';

export const STALE_AFTER_MS = 5 * 60_000;
const LIST_UPDATE_INTERVAL_MS = 500;

/** Runs `fetchHeaders`, updating the lists after its first batch, at intervals and at its end. */
async function runWithListUpdates(
  dispatch: AppDispatch,
  fetchHeaders: (onBatchStored: () => void) => Promise<void>,
): Promise<void> {
  const updateLists = () => dispatch(invalidateTags(['Header', 'Count']));
  try {
    await fetchHeaders(throttleCalls(updateLists, LIST_UPDATE_INTERVAL_MS));
  } finally {
    updateLists();
  }
}

export interface RefreshTarget {
  serverId: string;
  /** Defaults to every subscription of the server. */
  subscriptionId?: number;
  /** A refresh that the user did not request covers only stale groups and retries no login. */
  isAutomatic?: boolean;
}

function isStale({ lastFetchedAt }: Subscription): boolean {
  return lastFetchedAt === null || Date.now() - lastFetchedAt >= STALE_AFTER_MS;
}

/** Does not reject: a failed task loses nothing, and the next refresh repeats it. */
async function runTasksAfterRefresh(
  dispatch: AppDispatch,
  serverId: string,
  subscriptionIds: number[],
) {
  await Promise.allSettled([
    // In sequence, so that no reply is requested twice.
    dispatch(prefetchReplyBodies(serverId)).finally(() =>
      dispatch(downloadAfterRefresh(serverId, subscriptionIds)),
    ),
    dispatch(applyRetentionAfterRefresh(serverId, subscriptionIds)),
  ]);
}

/** Fetches new headers. A failure is recorded in the store and returned, not thrown. */
export function refreshSubscriptions(target: RefreshTarget): AppThunk<Failure | undefined> {
  return async (dispatch, getState, services) => {
    const { serverId, subscriptionId, isAutomatic } = target;
    if (isAutomatic && (await getServer(services.database, serverId)).hasAuthFailed) return;
    const subscriptions = await listSubscriptions(services.database, serverId);
    const refreshingIds = new Set(getState().refresh.refreshingSubscriptionIds);
    const subscriptionIds = subscriptions
      .filter((subscription) => !isAutomatic || isStale(subscription))
      .map(({ id }) => id)
      .filter(
        (id) => (subscriptionId === undefined || id === subscriptionId) && !refreshingIds.has(id),
      );
    if (subscriptionIds.length === 0) return;

    dispatch(refreshStarted(subscriptionIds));
    let failure: Failure | undefined;
    try {
      await runWithListUpdates(dispatch, (onBatchStored) =>
        refreshGroups(services, serverId, { subscriptionIds, onBatchStored }),
      );
      // Not awaited: the refresh indicator stops when the headers are stored.
      void runTasksAfterRefresh(dispatch, serverId, subscriptionIds);
    } catch (error) {
      if (!hasErrorCode(error, 'cancelled')) failure = convertToFailure(error);
    }
    dispatch(refreshEnded({ serverId, subscriptionIds, failure }));
    return failure;
  };
}

export function loadOlderHeaders(subscriptionId: number): AppThunk {
  return (dispatch, _getState, services) =>
    runWithListUpdates(dispatch, (onBatchStored) =>
      fetchOlderHeaders(services, subscriptionId, onBatchStored),
    );
}
