import { listThreadsByRootId } from '../../database/threads';
import { baseApi, createDatabaseQuery } from '../../store/baseApi';
import { createResultHook } from '../../store/resultHooks';

const conversationApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getIsWatched: build.query<boolean, number>({
      queryFn: createDatabaseQuery(async (sql, rootId) => {
        const [thread] = await listThreadsByRootId(sql, [rootId]);
        return thread?.isWatched ?? false;
      }),
      providesTags: ['Count'],
    }),
  }),
});

export const useGetIsWatchedQuery = createResultHook(conversationApi.useGetIsWatchedQuery);
