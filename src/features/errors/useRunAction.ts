import { useCallback } from 'react';
import { convertToFailure, type Failure } from '../../primitives/AppError';
import type { AppThunk } from '../../store/createStore';
import { useAppDispatch } from '../../store/hooks';
import { showToast, showToastWhilePending } from '../../ui/Toast';
import { describeFailure } from './describeFailure';

export function showFailureToast(failure: Failure): void {
  if (failure.code === 'cancelled') return;
  const { title, message } = describeFailure(failure);
  showToast({ kind: 'error', title, message });
}

/**
 * Returns a function that dispatches a thunk. A failure shows a toast and yields undefined.
 * `pendingTitle` is for work that grows with the stored data, and shows while it is slow.
 */
export function useRunAction() {
  const dispatch = useAppDispatch();
  return useCallback(
    async <Result>(
      action: AppThunk<Result>,
      pendingTitle?: string,
    ): Promise<Result | undefined> => {
      try {
        const task = dispatch(action);
        return await (pendingTitle ? showToastWhilePending(pendingTitle, task) : task);
      } catch (error) {
        showFailureToast(convertToFailure(error));
        return undefined;
      }
    },
    [dispatch],
  );
}
