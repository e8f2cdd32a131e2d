import { ALL_TAGS, invalidateTags } from '../../store/baseApi';
import type { AppThunk } from '../../store/createStore';
import { deleteServer } from '../../sync/deleteServer';

export function removeServer(serverId: string): AppThunk {
  return async (dispatch, _getState, services) => {
    await deleteServer(services, serverId);
    dispatch(invalidateTags([...ALL_TAGS]));
  };
}
