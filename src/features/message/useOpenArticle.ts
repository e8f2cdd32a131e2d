import { useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext';
import { convertToFailure, type Failure } from '../../primitives/AppError';
import { useAppDispatch } from '../../store/hooks';
import { openArticle } from './messageActions';

/**
 * Opens the article whenever `headerId` changes, and reports why its body is unavailable. After an
 * `offline` failure, the next change of the network state starts another attempt.
 */
export function useOpenArticle(headerId: number) {
  const dispatch = useAppDispatch();
  const { network } = useAdapters();
  const [attemptCount, setAttemptCount] = useState(0);
  const [failure, setFailure] = useState<Failure>();

  useEffect(() => {
    let isCurrent = true;
    dispatch(openArticle(headerId)).catch((error: unknown) => {
      if (isCurrent) setFailure(convertToFailure(error));
    });
    return () => {
      isCurrent = false;
      setFailure(undefined);
    };
  }, [dispatch, headerId, attemptCount]);

  useEffect(() => {
    if (failure?.code !== 'offline') return;
    return network.addListener(() => setAttemptCount((count) => count + 1));
  }, [network, failure]);

  return { failure, retryOpening: () => setAttemptCount(attemptCount + 1) };
}
