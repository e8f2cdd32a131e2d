import { getServer, listServers, type Server } from '../../database/servers';
import { baseApi, createDatabaseQuery } from '../../store/baseApi';
import { createResultHook } from '../../store/resultHooks';

const serversApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listServers: build.query<Server[], void>({
      queryFn: createDatabaseQuery(listServers),
      providesTags: ['Server', 'Count'],
    }),
    getServer: build.query<Server, string>({
      queryFn: createDatabaseQuery(getServer),
      providesTags: ['Server', 'Count'],
    }),
  }),
});

export const useListServersQuery = createResultHook(serversApi.useListServersQuery);
export const useGetServerQuery = createResultHook(serversApi.useGetServerQuery);
