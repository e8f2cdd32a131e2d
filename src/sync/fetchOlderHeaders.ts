import { getFetchState } from '../database/fetchStates';
import { getServer } from '../database/servers';
import { getSubscription } from '../database/subscriptions';
import { partitionRanges } from '../primitives/numberRange';
import { fetchHeaders } from './fetchHeaders';
import type { Services } from './services';

/** Fetches the newest `maxFetch` of the headers that earlier refreshes skipped. */
export async function fetchOlderHeaders(
  { database, connections }: Services,
  subscriptionId: number,
  onBatchStored?: () => void,
): Promise<void> {
  const subscription = await getSubscription(database, subscriptionId);
  const client = connections.getClient(subscription.serverId, 'bulk');
  const { maxFetch } = await getServer(database, subscription.serverId);
  const { missingRanges } = await getFetchState(database, subscriptionId);
  const skippedRanges = missingRanges.filter(({ kind }) => kind === 'skipped');
  const ranges = partitionRanges(skippedRanges, maxFetch).highest;
  const errors = await fetchHeaders(database, client, [{ subscription, ranges }], onBatchStored);
  const error = errors.get(subscriptionId);
  if (error) throw error;
}
