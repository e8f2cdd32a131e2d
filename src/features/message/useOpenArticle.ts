import { useEffect, useState } from 'react';
import { convertToFailure, type Failure } from '../../primitives/AppError';
import { useAppDispatch } from '../../store/hooks';
import { openArticle } from './messageActions';

/** Opens the article whenever `headerId` changes, and reports why its body is unavailable. */
export function useOpenArticle(headerId: number) {
  const dispatch = useAppDispatch();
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

  return { failure, retryOpening: () => setAttemptCount(attemptCount + 1) };
}
