import {
  countGroupInfos,
  GROUP_PAGE_SIZE,
  listGroupInfos,
  type GroupFilter,
  type GroupInfo,
} from '../../database/groupInfos';
import type { ByteString } from '../../primitives/byteString';
import { baseApi, createScanQuery } from '../../store/baseApi';
import { createPagesHook, createResultHook } from '../../store/resultHooks';

const groupInfosApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listGroupInfos: build.infiniteQuery<GroupInfo[], GroupFilter, ByteString>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: (page) => page[GROUP_PAGE_SIZE - 1]?.rawName,
      },
      queryFn: createScanQuery((sql, { queryArg, pageParam }) =>
        listGroupInfos(sql, queryArg, pageParam),
      ),
      providesTags: ['GroupInfo'],
    }),
    countGroupInfos: build.query<number, GroupFilter>({
      queryFn: createScanQuery(countGroupInfos),
      providesTags: ['GroupInfo'],
    }),
  }),
});

export const useListGroupInfosInfiniteQuery = createPagesHook(
  groupInfosApi.useListGroupInfosInfiniteQuery,
);
export const useCountGroupInfosQuery = createResultHook(groupInfosApi.useCountGroupInfosQuery);
