import { clearArticleNumbers, hasNumberConflict } from '../database/articleNumbers';
import type { Sql } from '../database/Database';
import { listFetchStates, saveFetchStates, type FetchState } from '../database/fetchStates';
import type { NewHeader } from '../database/planHeaderChanges';
import { redecodeHeaders } from '../database/redecodeHeaders';
import { getServer } from '../database/servers';
import { storeHeaders } from '../database/storeHeaders';
import {
  getEffectiveCharset,
  getSubscription,
  listSubscriptionsById,
} from '../database/subscriptions';
import { groupByKey } from '../primitives/groupByKey';
import type { NumberRange } from '../primitives/numberRange';
import { excludeRange, planRefresh } from './planRefresh';

/** Every header that the server has in `range`. */
export interface FetchedRange {
  subscriptionId: number;
  range: NumberRange;
  headers: NewHeader[];
  /** The charset in which `headers` were decoded. */
  charset: string;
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
  { subscriptionId, range, headers }: FetchedRange,
): Promise<FetchState> {
  const isRefetch = state.missingRanges.some(
    ({ kind, low, high }) => kind === 'refetch' && low <= range.high && high >= range.low,
  );
  const isRenumbered = isRefetch && (await hasNumberConflict(sql, subscriptionId, headers));
  const { missingRanges } = isRenumbered ? await adoptNewNumbering(sql, state) : state;
  return { ...state, missingRanges: excludeRange(missingRanges, range) };
}

/** Stores ranges of any number of groups. Those of a deleted subscription are dropped. */
export async function storeFetchedRanges(sql: Sql, fetchedRanges: FetchedRange[]): Promise<void> {
  const rangesBySubscriptionId = groupByKey(fetchedRanges, (range) => range.subscriptionId);
  const subscriptionIds = [...rangesBySubscriptionId.keys()];
  const getRanges = (subscriptionId: number) => rangesBySubscriptionId.get(subscriptionId) ?? [];

  const newStates: FetchState[] = [];
  const headersBySubscriptionId = new Map<number, NewHeader[]>();
  for (let state of await listFetchStates(sql, subscriptionIds)) {
    const ranges = getRanges(state.subscriptionId);
    for (const range of ranges) state = await recordFetchedRange(sql, state, range);
    newStates.push(state);
    const headers = ranges.flatMap((range) => range.headers);
    headersBySubscriptionId.set(state.subscriptionId, headers);
  }
  await saveFetchStates(sql, newStates);
  await storeHeaders(sql, headersBySubscriptionId);

  // The user can change a group's charset while its headers are being fetched.
  for (const subscription of await listSubscriptionsById(sql, subscriptionIds)) {
    const charset = getEffectiveCharset(subscription);
    const isOutdated = getRanges(subscription.id).some((range) => range.charset !== charset);
    if (isOutdated) await redecodeHeaders(sql, subscription.id);
  }
}
