import { freeze } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';
import type { Database } from '../database/Database';
import { convertToFailure, type Failure } from '../primitives/AppError';
import { TaskQueue } from '../primitives/TaskQueue';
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

const CANCELLED_FAILURE: Failure = { code: 'cancelled', detail: '' };

const baseQuery = fakeBaseQuery<Failure>();

export type BaseQuery = typeof baseQuery;

/**
 * Features inject their endpoints here. An endpoint only reads local storage: RTK Query defers
 * invalidation while any request is pending, so writes and network operations are thunks.
 */
export const baseApi = createApi({
  baseQuery,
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
      // Immer traverses every row of a result that is not frozen.
      return { data: freeze(await read(extra as Services, argument)) };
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

/**
 * Like createDatabaseQuery, for a table scan whose argument changes with each typed key. One scan
 * runs at a time, and a waiting scan is dropped once no component needs its result.
 */
export function createScanQuery<Argument, Result>(
  scan: (database: Database, argument: Argument) => Promise<Result>,
) {
  const runScan = createDatabaseQuery(scan);
  const queue = new TaskQueue();
  return (argument: Argument, api: BaseQueryApi) =>
    queue.enqueueTask(async () =>
      api.signal.aborted ? { error: CANCELLED_FAILURE } : runScan(argument, api),
    );
}
