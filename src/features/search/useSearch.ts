import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { convertToFailure, type Failure } from '../../primitives/AppError';
import type { AppThunk } from '../../store/createStore';
import { useAppDispatch } from '../../store/hooks';
import { searchArticles, type SearchOptions } from '../../sync/searchArticles';

export const RESULT_PAGE_SIZE = 100;

interface SearchState {
  headerIds: number[];
  isSearching: boolean;
  /** True when the limit left older matches out. */
  hasMore?: boolean;
  failure?: Failure;
}

const INITIAL_STATE: SearchState = { headerIds: [], isSearching: true };

/** A thunk, not an endpoint: RTK Query defers every invalidation while a request is pending. */
function runSearch(options: SearchOptions): AppThunk<number[]> {
  return (_dispatch, _getState, { database }) => searchArticles(database, options);
}

/**
 * Searches while the screen has focus, and again when it regains it, since the cache may have
 * changed. The state belongs to one `searchText`: key the calling component by it.
 */
export function useSearch(searchText: string) {
  const dispatch = useAppDispatch();
  const [state, setState] = useState(INITIAL_STATE);
  // Each new object starts a search, also when the limit is the same.
  const [request, setRequest] = useState({ limit: RESULT_PAGE_SIZE });

  useFocusEffect(
    useCallback(() => {
      const { limit } = request;
      const controller = new AbortController();
      const { signal } = controller;

      function onProgress(headerIds: number[]) {
        // The partial results of a repeated search must not replace a complete list.
        setState((current) =>
          current.isSearching ? { ...current, headerIds: headerIds.slice(0, limit) } : current,
        );
      }

      function finishSearch(outcome: Partial<SearchState>) {
        if (signal.aborted) return;
        setState(({ headerIds }) => ({ headerIds, isSearching: false, ...outcome }));
      }

      dispatch(runSearch({ searchText, limit: limit + 1, signal, onProgress })).then(
        (ids) => finishSearch({ headerIds: ids.slice(0, limit), hasMore: ids.length > limit }),
        (error: unknown) => finishSearch({ failure: convertToFailure(error) }),
      );
      return () => controller.abort();
    }, [dispatch, searchText, request]),
  );

  function loadMore() {
    setRequest({ limit: state.headerIds.length + RESULT_PAGE_SIZE });
  }

  function retrySearch() {
    setState(INITIAL_STATE);
    setRequest({ limit: RESULT_PAGE_SIZE });
  }

  return { ...state, loadMore, retrySearch };
}
