import { subDays } from 'date-fns/subDays';
import { listHeadersById } from '../../database/headers';
import { countRemovableHeaders } from '../../database/removedArticles';
import { listServers } from '../../database/servers';
import { listSubscriptions, type Subscription } from '../../database/subscriptions';
import { invalidateTags } from '../../store/baseApi';
import type { AppThunk } from '../../store/createStore';
import { updateSettings } from '../../store/settingsSlice';
import { removeReadArticles } from '../../sync/removeReadArticles';
import { headersApi } from '../headers/headersApi';

function getCutoffDate(retentionDays: number): number {
  return subDays(Date.now(), retentionDays).getTime();
}

/** Applies the `retentionDays` setting and returns the number of removed articles. */
function applyRetention(subscriptions: Pick<Subscription, 'id' | 'serverId'>[]): AppThunk<number> {
  return async (dispatch, getState, services) => {
    const { retentionDays } = getState().settings;
    if (retentionDays === null) return 0;
    const removedCount = await removeReadArticles(
      services,
      subscriptions,
      getCutoffDate(retentionDays),
    );
    if (removedCount > 0) dispatch(invalidateTags(['Header', 'Count']));
    return removedCount;
  };
}

export function countRemovableArticles(retentionDays: number): AppThunk<number> {
  return (_dispatch, _getState, { database }) =>
    countRemovableHeaders(database, getCutoffDate(retentionDays));
}

/** Saves the setting, applies it to every group and returns the number of removed articles. */
export function changeRetention(retentionDays: number): AppThunk<number> {
  return async (dispatch, _getState, { database }) => {
    await dispatch(updateSettings({ retentionDays }));
    const servers = await listServers(database);
    const subscriptions = await Promise.all(
      servers.map(({ id }) => listSubscriptions(database, id)),
    );
    return dispatch(applyRetention(subscriptions.flat()));
  };
}

/** Skips a group that has an article open: opening it made it read, and so removable. */
export function applyRetentionAfterRefresh(serverId: string, subscriptionIds: number[]): AppThunk {
  return async (dispatch, getState, { database }) => {
    const openHeaderIds = headersApi.util.selectCachedArgsForQuery(getState(), 'getHeader');
    const openHeaders = await listHeadersById(database, openHeaderIds);
    const subscriptions = subscriptionIds
      .filter((id) => !openHeaders.some(({ subscriptionId }) => subscriptionId === id))
      .map((id) => ({ id, serverId }));
    await dispatch(applyRetention(subscriptions));
  };
}
