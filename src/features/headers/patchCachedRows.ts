import { original, type Draft } from '@reduxjs/toolkit';
import { listHeadersById, type ArticleHeader } from '../../database/headers';
import { listThreadsByRootId, type Thread } from '../../database/threads';
import { invalidateTags } from '../../store/baseApi';
import type { AppThunk } from '../../store/createStore';
import { headersApi } from './headersApi';

// Beyond this, refetching the visible pages is cheaper than reading the changed rows.
const MAX_PATCHED_HEADER_COUNT = 200;

const { getRunningQueriesThunk, selectCachedArgsForQuery, selectInvalidatedBy, updateQueryData } =
  headersApi.util;

function replaceRows<Row>(
  draftRows: Draft<Row>[],
  getReplacement: (row: Row) => Row | undefined,
): void {
  // Reading the original spares Immer a proxy for every unchanged row.
  original<Row[]>(draftRows)?.forEach((row, index) => {
    const replacement = getReplacement(row);
    if (replacement) draftRows[index] = replacement as Draft<Row>;
  });
}

/** A query that started before the change would otherwise overwrite the patch with older rows. */
function waitForHeaderQueries(): AppThunk {
  return async (dispatch, getState) => {
    const cacheKeys = selectInvalidatedBy(getState(), ['Header']).map(
      (entry) => entry.queryCacheKey,
    );
    const runningQueries = dispatch(getRunningQueriesThunk());
    await Promise.all(
      runningQueries.filter(({ queryCacheKey }) => cacheKeys.includes(queryCacheKey)),
    );
  };
}

/** Replaces the cached copies of changed headers and their threads. Other rows keep their identity. */
export function patchCachedRows(headerIds: number[]): AppThunk {
  return async (dispatch, getState, { database }) => {
    if (headerIds.length === 0) return;
    if (headerIds.length > MAX_PATCHED_HEADER_COUNT) {
      dispatch(invalidateTags(['Header', 'Count']));
      return;
    }
    await dispatch(waitForHeaderQueries());
    const headers = await listHeadersById(database, headerIds);
    const threads = await listThreadsByRootId(
      database,
      headers.map(({ rootId }) => rootId),
    );
    const headersById = new Map(headers.map((header) => [header.id, header]));
    const threadsByRootId = new Map(threads.map((thread) => [thread.rootId, thread]));
    const getHeader = ({ id }: ArticleHeader) => headersById.get(id);
    const getThread = ({ rootId }: Thread) => threadsByRootId.get(rootId);

    for (const scope of selectCachedArgsForQuery(getState(), 'listThreads')) {
      dispatch(
        updateQueryData('listThreads', scope, ({ pages }) =>
          pages.forEach((page) => replaceRows(page, getThread)),
        ),
      );
    }
    for (const scope of selectCachedArgsForQuery(getState(), 'listHeaders')) {
      dispatch(
        updateQueryData('listHeaders', scope, ({ pages }) =>
          pages.forEach((page) => replaceRows(page, getHeader)),
        ),
      );
    }
    for (const { rootId } of threads) {
      dispatch(
        updateQueryData('listThreadHeaders', rootId, (rows) => replaceRows(rows, getHeader)),
      );
    }
    for (const headerId of selectCachedArgsForQuery(getState(), 'getHeader')) {
      const header = headersById.get(headerId);
      if (header) dispatch(updateQueryData('getHeader', headerId, () => header));
    }
    dispatch(invalidateTags(['Count']));
  };
}
