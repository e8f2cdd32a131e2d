import { useCallback, useEffect, useState } from 'react';
import { listThreadHeaders, type ArticleHeader } from '../../database/headers';
import { convertToFailure, type AppError, type Failure } from '../../primitives/AppError';
import type { AppThunk } from '../../store/createStore';
import { useAppDispatch } from '../../store/hooks';
import { splitIntoWindows } from '../download/splitIntoWindows';
import { loadBodies } from '../headers/bodyActions';
import { useIsOffline } from '../shell/useIsOffline';

export type ThreadKey = Pick<ArticleHeader, 'serverId' | 'rootId'>;

interface FetchResult {
  /** Why the whole batch stopped. */
  failure?: Failure;
  /** Why the server refused single articles, by Message-ID. */
  articleErrors?: Map<string, AppError>;
}

/** Returns the index of the first unread header, or 0 when all are read. */
export function getInitialIndex(headers: ArticleHeader[]): number {
  return Math.max(
    0,
    headers.findIndex(({ isRead }) => !isRead),
  );
}

/** Fetches forwards from the first unread article, then backwards from it. */
export function loadThreadBodies(
  { serverId, rootId }: ThreadKey,
  signal: AbortSignal,
): AppThunk<FetchResult> {
  return async (dispatch, _getState, { database }) => {
    try {
      const headers = (await listThreadHeaders(database, rootId)).filter(
        ({ isFiltered }) => !isFiltered,
      );
      const initialIndex = getInitialIndex(headers);
      const pendingHeaders = [
        ...headers.slice(initialIndex),
        ...headers.slice(0, initialIndex).reverse(),
      ].filter(({ bodyState }) => bodyState === 'none' || bodyState === 'error');
      const articleErrors = new Map<string, AppError>();
      for (const windowHeaders of splitIntoWindows(pendingHeaders)) {
        const messageIds = windowHeaders.map(({ messageId }) => messageId);
        const errors = await dispatch(loadBodies(serverId, messageIds, { role: 'bulk', signal }));
        for (const [messageId, error] of errors) articleErrors.set(messageId, error);
      }
      return { articleErrors };
    } catch (error) {
      return { failure: convertToFailure(error) };
    }
  };
}

/** Fetches a thread's bodies until unmount, again when `articleCount` or connectivity changes. */
export function useThreadBodies({ serverId, rootId }: ThreadKey, articleCount: number) {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<FetchResult>({});

  useEffect(() => {
    const controller = new AbortController();
    void dispatch(loadThreadBodies({ serverId, rootId }, controller.signal)).then((fetchResult) => {
      if (!controller.signal.aborted) setResult(fetchResult);
    });
    return () => {
      controller.abort();
      setResult({});
    };
  }, [dispatch, serverId, rootId, articleCount, isOffline, attemptCount]);

  const retryFetch = useCallback(() => setAttemptCount((count) => count + 1), []);
  return { ...result, retryFetch };
}
