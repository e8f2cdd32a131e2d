import type { Database } from '../database/Database';
import { getEffectiveCharset, type Subscription } from '../database/subscriptions';
import { fetchOverviews, type OverviewRequest } from '../nntp/fetchOverviews';
import type { NntpClient } from '../nntp/NntpClient';
import type { AppError } from '../primitives/AppError';
import { partitionRanges, splitRange, type NumberRange } from '../primitives/numberRange';
import { decodeOverviews } from './decodeOverviews';
import { storeFetchedRanges, type FetchedRange } from './storeFetchedRanges';
import { writeInBatches } from './writeInBatches';

// The article numbers that one OVER command covers.
const RANGE_SIZE = 250;
const FIRST_RANGE_SIZE = 100;
// One batch is one transaction, for which a screen's query may have to wait.
const BATCH_HEADER_COUNT = 1000;
const BATCH_RANGE_COUNT = 50;

export interface HeaderRequest {
  subscription: Subscription;
  ranges: NumberRange[];
}

/**
 * The newest headers come first, to fill the screen. The rest follow oldest first, because a parent
 * that arrives before its replies is cheaper to thread.
 */
function splitIntoCommandRanges(ranges: NumberRange[]): NumberRange[] {
  const { highest, remainder } = partitionRanges(ranges, FIRST_RANGE_SIZE);
  return [...highest, ...remainder.flatMap((range) => splitRange(range, RANGE_SIZE))];
}

function isBatchFull(ranges: FetchedRange[]): boolean {
  const headerCount = ranges.reduce((count, { headers }) => count + headers.length, 0);
  return headerCount >= BATCH_HEADER_COUNT || ranges.length >= BATCH_RANGE_COUNT;
}

/** Fetches and stores all ranges in one round trip. Returns the refusals by subscription id. */
export async function fetchHeaders(
  database: Database,
  client: NntpClient,
  requests: HeaderRequest[],
  onBatchStored?: () => void,
): Promise<Map<number, AppError>> {
  const errors = new Map<number, AppError>();
  await writeInBatches<FetchedRange>({
    isBatchFull,
    produceItems(addRange) {
      const overviewRequests = requests.flatMap(({ subscription, ranges }) => {
        const { id: subscriptionId, rawName: groupName } = subscription;
        const charset = getEffectiveCharset(subscription);
        return splitIntoCommandRanges(ranges).map((range): OverviewRequest => ({
          groupName,
          range,
          async onOverviews(overviews) {
            const headers = decodeOverviews(overviews, charset);
            await addRange({ subscriptionId, range, headers, charset });
          },
          async onError(error) {
            errors.set(subscriptionId, error);
          },
        }));
      });
      return fetchOverviews(client, overviewRequests);
    },
    async writeBatch(fetchedRanges) {
      await database.runTransactionWhenIdle((sql) => {
        // The article numbers of a disposed client may belong to the server's previous host.
        client.assertNotCancelled();
        return storeFetchedRanges(sql, fetchedRanges);
      });
      onBatchStored?.();
    },
  });
  return errors;
}
