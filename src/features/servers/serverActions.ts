import { listServers } from '../../database/servers';
import { ALL_TAGS, invalidateTags } from '../../store/baseApi';
import type { AppThunk } from '../../store/createStore';
import { deleteServer } from '../../sync/deleteServer';
import { refreshSubscriptions } from '../refresh/refreshActions';

export function removeServer(serverId: string): AppThunk {
  return async (dispatch, _getState, services) => {
    await deleteServer(services, serverId);
    dispatch(invalidateTags([...ALL_TAGS]));
  };
}

/** Refreshes the servers concurrently, so one that fails or stalls does not delay the others. */
export function refreshAllServers({ isAutomatic = false } = {}): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const servers = await listServers(database);
    await Promise.all(
      servers.map(({ id }) => dispatch(refreshSubscriptions({ serverId: id, isAutomatic }))),
    );
  };
}
