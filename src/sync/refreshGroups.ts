import type { Sql } from '../database/Database';
import { listFetchStates, saveFetchStates, type FetchState } from '../database/fetchStates';
import { getServer } from '../database/servers';
import { listSubscriptions, setRefreshResults, type Subscription } from '../database/subscriptions';
import { selectGroups, type GroupSelection } from '../nntp/selectGroups';
import { hasErrorCode, type AppError } from '../primitives/AppError';
import type { ByteString } from '../primitives/byteString';
import { fetchHeaders, type HeaderRequest } from './fetchHeaders';
import { planRefresh } from './planRefresh';
import type { Services } from './services';

interface RefreshOptions {
  /** Defaults to every subscription of the server. */
  subscriptionIds?: number[];
  onBatchStored?(): void;
}

async function planHeaderRequests(
  sql: Sql,
  serverId: string,
  subscriptions: Subscription[],
  selections: Map<ByteString, GroupSelection>,
): Promise<HeaderRequest[]> {
  const { maxFetch } = await getServer(sql, serverId);
  const subscriptionIds = subscriptions.map(({ id }) => id);
  // Read inside the transaction: another refresh may have moved the water marks since GROUP.
  const states = await listFetchStates(sql, subscriptionIds);
  const statesBySubscriptionId = new Map(states.map((state) => [state.subscriptionId, state]));
  const plannedStates: FetchState[] = [];
  const requests: HeaderRequest[] = [];
  for (const subscription of subscriptions) {
    const state = statesBySubscriptionId.get(subscription.id);
    const selection = selections.get(subscription.rawName);
    if (!state || !selection?.isSelected || !selection.range) continue;
    const plannedState = planRefresh(state, selection.range, maxFetch);
    const ranges = plannedState.missingRanges.filter(({ kind }) => kind !== 'skipped');
    plannedStates.push(plannedState);
    requests.push({ subscription, ranges });
  }
  await saveFetchStates(sql, plannedStates);
  return requests;
}

function isGroupRefusal(error: AppError): boolean {
  return hasErrorCode(error, 'noSuchGroup', 'accessDenied');
}

/**
 * Fetches new headers in two round trips, whatever the number of groups. A group that is gone or
 * forbidden is flagged in `errorCode`. Any other error is thrown after the other groups are stored.
 */
export async function refreshGroups(
  { database, connections }: Services,
  serverId: string,
  { subscriptionIds, onBatchStored }: RefreshOptions = {},
): Promise<void> {
  const client = connections.getClient(serverId, 'bulk');
  const subscriptions = (await listSubscriptions(database, serverId)).filter(
    ({ id }) => subscriptionIds?.includes(id) ?? true,
  );
  if (subscriptions.length === 0) return;

  const selections = await selectGroups(
    client,
    subscriptions.map(({ rawName }) => rawName),
  );
  const requests = await database.runTransaction((sql) =>
    planHeaderRequests(sql, serverId, subscriptions, selections),
  );
  const errors = await fetchHeaders(database, client, requests, onBatchStored);
  for (const { id, rawName } of subscriptions) {
    const selection = selections.get(rawName);
    if (selection?.isSelected === false) errors.set(id, selection.error);
  }

  const results = subscriptions.flatMap(({ id }) => {
    const error = errors.get(id);
    return !error || isGroupRefusal(error) ? { id, errorCode: error?.code ?? null } : [];
  });
  await setRefreshResults(database, results);
  const serverError = [...errors.values()].find((error) => !isGroupRefusal(error));
  if (serverError) throw serverError;
}
