import { listHeaderPage, type HeaderScope } from '../../database/headerLists';
import { getHeader, listThreadHeaders, type ArticleHeader } from '../../database/headers';
import { FIRST_PAGE_CURSOR, PAGE_SIZE, type PageCursor } from '../../database/paging';
import { listThreadPage, type Thread, type ThreadScope } from '../../database/threads';
import { baseApi, createDatabaseQuery, createScanQuery } from '../../store/baseApi';
import { createPagesHook, createResultHook } from '../../store/resultHooks';

/** Every cached ArticleHeader and Thread is in one of these endpoints; see patchCachedRows. */
export const headersApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listThreads: build.infiniteQuery<Thread[], ThreadScope, PageCursor>({
      infiniteQueryOptions: {
        initialPageParam: FIRST_PAGE_CURSOR,
        getNextPageParam(page) {
          const lastThread = page[PAGE_SIZE - 1];
          return lastThread && { date: lastThread.latestDate, id: lastThread.rootId };
        },
      },
      queryFn: createDatabaseQuery((sql, { queryArg, pageParam }) =>
        listThreadPage(sql, queryArg, pageParam),
      ),
      providesTags: ['Header'],
    }),
    listHeaders: build.infiniteQuery<ArticleHeader[], HeaderScope, PageCursor>({
      infiniteQueryOptions: {
        initialPageParam: FIRST_PAGE_CURSOR,
        getNextPageParam(page) {
          const lastHeader = page[PAGE_SIZE - 1];
          return lastHeader && { date: lastHeader.date, id: lastHeader.id };
        },
      },
      queryFn: createScanQuery((sql, { queryArg, pageParam }) =>
        listHeaderPage(sql, queryArg, pageParam),
      ),
      providesTags: ['Header'],
    }),
    listThreadHeaders: build.query<ArticleHeader[], number>({
      queryFn: createDatabaseQuery(listThreadHeaders),
      providesTags: ['Header'],
    }),
    getHeader: build.query<ArticleHeader, number>({
      queryFn: createDatabaseQuery(getHeader),
      providesTags: ['Header'],
    }),
  }),
});

export const useListThreadsInfiniteQuery = createPagesHook(headersApi.useListThreadsInfiniteQuery);
export const useListHeadersInfiniteQuery = createPagesHook(headersApi.useListHeadersInfiniteQuery);
export const useListThreadHeadersQuery = createResultHook(headersApi.useListThreadHeadersQuery);
export const useGetHeaderQuery = createResultHook(headersApi.useGetHeaderQuery);
