import { clearArticleNumbers, hasNumberConflict } from '../database/articleNumbers';
import type { Sql } from '../database/Database';
import { createHeaderDecoder } from '../database/headerText';
import { subtractMissingRange } from '../database/missingRanges';
import { getServer } from '../database/servers';
import { storeHeaders, type NewHeader } from '../database/storeHeaders';
import {
  findSubscription,
  getEffectiveCharset,
  type Subscription,
} from '../database/subscriptions';
import { parseDate } from '../mime/parseDate';
import { parseReferences } from '../mime/parseReferences';
import type { Overview } from '../nntp/parseOverviewLine';
import type { NumberRange } from '../primitives/numberRange';
import { planRefresh } from './planRefresh';

function decodeOverviews(overviews: Overview[], charset: string): NewHeader[] {
  const decodeFields = createHeaderDecoder(charset);
  const fetchedAt = Date.now();
  return overviews.map((overview) => ({
    articleNumber: overview.articleNumber,
    messageId: overview.messageId,
    references: parseReferences(overview.references),
    // A date in the future would pin its thread to the top of the list.
    date: Math.min(parseDate(overview.date) ?? fetchedAt, fetchedAt),
    byteCount: overview.byteCount,
    lineCount: overview.lineCount,
    groupCount: overview.groupCount,
    ...decodeFields(overview.subject, overview.from),
  }));
}

/** Drops the old numbers and plans the group's current range as if it were newly subscribed. */
async function adoptNewNumbering(sql: Sql, subscription: Subscription): Promise<void> {
  const { id, serverId, lowWater: low, highWater: high } = subscription;
  const { maxFetch } = await getServer(sql, serverId);
  await clearArticleNumbers(sql, id);
  await planRefresh(sql, { id, lowWater: 0, highWater: 0 }, { low, high }, maxFetch);
}

/** Stores the complete overview of `range` and records that the range is no longer missing. */
export async function storeOverviews(
  sql: Sql,
  subscriptionId: number,
  range: NumberRange,
  overviews: Overview[],
): Promise<void> {
  const subscription = await findSubscription(sql, subscriptionId);
  if (!subscription) return;

  const fetchedRanges = await subtractMissingRange(sql, subscriptionId, range);
  const isRefetch = fetchedRanges.some(({ kind }) => kind === 'refetch');
  if (isRefetch && (await hasNumberConflict(sql, subscriptionId, overviews))) {
    await adoptNewNumbering(sql, subscription);
    await subtractMissingRange(sql, subscriptionId, range);
  }

  const headers = decodeOverviews(overviews, getEffectiveCharset(subscription));
  await storeHeaders(sql, subscriptionId, headers);
}
