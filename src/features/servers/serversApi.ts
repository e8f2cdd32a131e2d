import { getServer, listServers, type Server } from '../../database/servers';
import { baseApi, createDatabaseQuery } from '../../store/baseApi';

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

export const { useListServersQuery, useGetServerQuery } = serversApi;
