import type { Subscription } from '../../database/subscriptions';
import { useShowDialog } from '../../ui/Dialog';
import { formatCount } from '../../ui/format';
import { useRunAction } from '../errors/useRunAction';
import { getFavouriteCount, removeSubscription } from './groupActions';

/** Returns a function that unsubscribes, after confirmation when favourites would be deleted. */
export function useUnsubscribe() {
  const runAction = useRunAction();
  const showDialog = useShowDialog();
  return async function requestUnsubscribe({ id, name }: Subscription) {
    const favouriteCount = await runAction(getFavouriteCount(id));
    if (favouriteCount === undefined) return;
    if (favouriteCount > 0) {
      const choice = await showDialog({
        title: `Unsubscribe from ${name}?`,
        message: `Its messages are removed from this phone, including ${formatCount(favouriteCount, 'favourite')}.`,
        choices: [{ label: 'Unsubscribe', variant: 'danger' }],
      });
      if (!choice) return;
    }
    await runAction(removeSubscription(id), 'Unsubscribing…');
  };
}
