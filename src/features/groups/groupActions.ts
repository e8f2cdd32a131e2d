import { countFavourites } from '../../database/headerFlags';
import { getServer } from '../../database/servers';
import { upsertSubscription } from '../../database/subscriptions';
import type { ByteString } from '../../primitives/byteString';
import { invalidateTags } from '../../store/baseApi';
import type { AppThunk } from '../../store/createStore';
import { unsubscribeGroup } from '../../sync/unsubscribeGroup';
import { refreshSubscriptions } from '../refresh/refreshActions';

/** Subscribes, fetches the group's headers and returns the subscription's id. */
export function addSubscription(serverId: string, rawName: ByteString): AppThunk<number> {
  return async (dispatch, _getState, { database }) => {
    const server = await getServer(database, serverId);
    const subscriptionId = await upsertSubscription(database, server, rawName);
    dispatch(invalidateTags(['Subscription']));
    await dispatch(refreshSubscriptions({ serverId, subscriptionId }));
    return subscriptionId;
  };
}

export function removeSubscription(subscriptionId: number): AppThunk {
  return async (dispatch, _getState, services) => {
    await unsubscribeGroup(services, subscriptionId);
    dispatch(invalidateTags(['Subscription', 'Header', 'Count', 'KillFileRule']));
  };
}

export function getFavouriteCount(subscriptionId: number): AppThunk<number> {
  return (_dispatch, _getState, { database }) => countFavourites(database, subscriptionId);
}
