import { clearArticleNumbers, hasNumberConflict } from '../database/articleNumbers';
import type { Sql } from '../database/Database';
import { listFetchStates, saveFetchStates, type FetchState } from '../database/fetchStates';
import type { NewHeader } from '../database/insertHeaderRows';
import { redecodeHeaders } from '../database/redecodeHeaders';
import { getServer } from '../database/servers';
import { storeHeaders } from '../database/storeHeaders';
import {
  getEffectiveCharset,
  getSubscription,
  listSubscriptionsById,
  type Subscription,
} from '../database/subscriptions';
import { groupByKey } from '../primitives/groupByKey';
import type { NumberRange } from '../primitives/numberRange';
import { excludeRange, planRefresh } from './planRefresh';

/** Every header that the server has in `range`. */
export interface FetchedRange {
  /** As it was when the fetch began. */
  subscription: Subscription;
  range: NumberRange;
  headers: NewHeader[];
}

/** Drops the old numbers and plans the group's current range as if it were newly subscribed. */
async function adoptNewNumbering(sql: Sql, state: FetchState): Promise<FetchState> {
  const { subscriptionId, lowWater: low, highWater: high } = state;
  const { serverId } = await getSubscription(sql, subscriptionId);
  const { maxFetch } = await getServer(sql, serverId);
  await clearArticleNumbers(sql, subscriptionId);
  const initialState = { subscriptionId, lowWater: 0, highWater: 0, missingRanges: [] };
  return planRefresh(initialState, { low, high }, maxFetch);
}

/** Returns the state in which `range` is no longer missing. */
async function recordFetchedRange(
  sql: Sql,
  state: FetchState,
  { range, headers }: FetchedRange,
): Promise<FetchState> {
  const isRefetch = state.missingRanges.some(
    ({ kind, low, high }) => kind === 'refetch' && low <= range.high && high >= range.low,
  );
  const isRenumbered = isRefetch && (await hasNumberConflict(sql, state.subscriptionId, headers));
  const { missingRanges } = isRenumbered ? await adoptNewNumbering(sql, state) : state;
  return { ...state, missingRanges: excludeRange(missingRanges, range) };
}

/** Stores ranges of any number of groups. Those of a deleted subscription are dropped. */
export async function storeFetchedRanges(sql: Sql, fetchedRanges: FetchedRange[]): Promise<void> {
  const rangesBySubscriptionId = groupByKey(fetchedRanges, (range) => range.subscription.id);
  const subscriptionIds = [...rangesBySubscriptionId.keys()];
  const getRanges = (subscriptionId: number) => rangesBySubscriptionId.get(subscriptionId) ?? [];

  const newStates: FetchState[] = [];
  for (let state of await listFetchStates(sql, subscriptionIds)) {
    for (const range of getRanges(state.subscriptionId)) {
      state = await recordFetchedRange(sql, state, range);
    }
    newStates.push(state);
  }
  await saveFetchStates(sql, newStates);
  const storedRanges = newStates.flatMap((state) => getRanges(state.subscriptionId));
  await storeHeaders(
    sql,
    storedRanges.flatMap((range) => range.headers),
  );

  // The user can change a group's charset while its headers are being fetched.
  for (const subscription of await listSubscriptionsById(sql, subscriptionIds)) {
    const charset = getEffectiveCharset(subscription);
    const isOutdated = getRanges(subscription.id).some(
      (range) => getEffectiveCharset(range.subscription) !== charset,
    );
    if (isOutdated) await redecodeHeaders(sql, subscription.id);
  }
}
