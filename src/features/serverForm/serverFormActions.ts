import type { Server } from '../../database/servers';
import { ALL_TAGS, invalidateTags } from '../../store/baseApi';
import type { AppThunk } from '../../store/createStore';
import { groupListResultCleared } from '../../store/groupListSlice';
import { refreshFailureCleared } from '../../store/refreshSlice';
import { saveServer, type ServerInput } from '../../sync/saveServer';
import { testConnection, type ConnectionReport } from '../../sync/testConnection';
import type { ServerFormResult } from './serverFormSchema';

export function testServerForm(
  { settings, password }: ServerFormResult,
  savedServer?: Server,
): AppThunk<ConnectionReport> {
  return async (_dispatch, _getState, { adapters }) => {
    const usesStoredPassword = password === null && savedServer?.host === settings.host;
    const storedPassword = usesStoredPassword
      ? await adapters.secureStore.getItem(savedServer.passwordRef)
      : null;
    return testConnection(adapters, settings, password ?? storedPassword);
  };
}

export function submitServerForm(input: ServerInput): AppThunk<Server> {
  return async (dispatch, _getState, services) => {
    const server = await saveServer(services, input);
    dispatch(refreshFailureCleared(server.id));
    dispatch(groupListResultCleared(server.id));
    dispatch(invalidateTags([...ALL_TAGS]));
    return server;
  };
}
