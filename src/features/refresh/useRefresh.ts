import { useEffect } from 'react';
import type { Subscription } from '../../database/subscriptions';
import { useAppSelector } from '../../store/hooks';
import { showFailureToast, useRunAction } from '../errors/useRunAction';
import { useIsOffline } from '../shell/useIsOffline';
import { refreshSubscriptions, type RefreshTarget } from './refreshActions';

/** Refreshes what is stale when the screen opens or the network returns, and on request. */
export function useRefresh(
  { serverId, subscriptionId }: RefreshTarget,
  subscriptions: Subscription[],
) {
  const runAction = useRunAction();
  const isOffline = useIsOffline();
  const lastFailure = useAppSelector((state) => state.refresh.failuresByServerId[serverId]);
  const isRefreshing = useAppSelector(({ refresh }) =>
    subscriptions.some(({ id }) => refresh.refreshingSubscriptionIds.includes(id)),
  );
  const failure = lastFailure?.code === 'offline' && !isOffline ? undefined : lastFailure;

  useEffect(() => {
    void runAction(refreshSubscriptions({ serverId, subscriptionId, isAutomatic: true }));
  }, [runAction, serverId, subscriptionId, isOffline]);

  async function requestRefresh() {
    const newFailure = await runAction(refreshSubscriptions({ serverId, subscriptionId }));
    // The alert for a repeated failure is already on screen, so a toast answers the request.
    if (newFailure && newFailure.code === failure?.code) showFailureToast(newFailure);
  }

  return { isRefreshing, failure, requestRefresh };
}

export type RefreshControls = ReturnType<typeof useRefresh>;
