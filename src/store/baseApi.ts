import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';
import type { Database } from '../database/Database';
import { convertToFailure, type Failure } from '../primitives/AppError';
import type { Services } from '../sync/services';

export const ALL_TAGS = [
  'Server',
  'Subscription',
  'GroupInfo',
  'Header',
  'Body',
  'Draft',
  'KillFileRule',
  // Any figure or list that depends on read, favourite, watched or body state.
  'Count',
] as const;

/**
 * Features inject their endpoints here. An endpoint only reads local storage: RTK Query defers
 * invalidation while any request is pending, so writes and network operations are thunks.
 */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: ALL_TAGS,
  // SQLite is the cache. The store holds only what a mounted screen shows.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

export const { invalidateTags } = baseApi.util;

/** Creates the `queryFn` of an endpoint that needs more than the database. */
export function createServicesQuery<Argument, Result>(
  read: (services: Services, argument: Argument) => Promise<Result>,
) {
  return async (argument: Argument, { extra }: BaseQueryApi) => {
    try {
      return { data: await read(extra as Services, argument) };
    } catch (error) {
      return { error: convertToFailure(error) };
    }
  };
}

/** Creates an endpoint's `queryFn` from a repository function. */
export function createDatabaseQuery<Argument, Result>(
  read: (database: Database, argument: Argument) => Promise<Result>,
) {
  return createServicesQuery(({ database }, argument: Argument) => read(database, argument));
}
