import {
  countGroupInfos,
  GROUP_PAGE_SIZE,
  listGroupInfos,
  type GroupFilter,
  type GroupInfo,
} from '../../database/groupInfos';
import type { ByteString } from '../../primitives/byteString';
import { baseApi, createDatabaseQuery } from '../../store/baseApi';

export const groupInfosApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listGroupInfos: build.infiniteQuery<GroupInfo[], GroupFilter, ByteString>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: (page) => page[GROUP_PAGE_SIZE - 1]?.rawName,
      },
      queryFn: createDatabaseQuery((sql, { queryArg, pageParam }) =>
        listGroupInfos(sql, queryArg, pageParam),
      ),
      providesTags: ['GroupInfo'],
    }),
    countGroupInfos: build.query<number, GroupFilter>({
      queryFn: createDatabaseQuery(countGroupInfos),
      providesTags: ['GroupInfo'],
    }),
  }),
});

export const { useListGroupInfosInfiniteQuery, useCountGroupInfosQuery } = groupInfosApi;
