import type { SkipToken, TypedUseInfiniteQuery, TypedUseQuery } from '@reduxjs/toolkit/query/react';
import type { BaseQuery } from './baseApi';

/**
 * Leaves the request status out of a query hook's result. With it, each refetch renders the
 * component twice even when the data is unchanged, also on a screen that another one covers.
 */
export function createResultHook<Result, Argument>(
  useQuery: TypedUseQuery<Result, Argument, BaseQuery>,
) {
  return function useQueryResult(argument: Argument | SkipToken) {
    return useQuery(argument, {
      selectFromResult: ({ data, currentData, error }) => ({ data, currentData, error }),
    });
  };
}

/** Like createResultHook, for an infinite query. */
export function createPagesHook<Page, Argument, PageParam>(
  useInfiniteQuery: TypedUseInfiniteQuery<Page, Argument, PageParam, BaseQuery>,
) {
  return function useQueryPages(argument: Argument | SkipToken) {
    return useInfiniteQuery(argument, {
      selectFromResult: ({ data, currentData, error, hasNextPage }) => ({
        data,
        currentData,
        error,
        hasNextPage,
      }),
    });
  };
}
