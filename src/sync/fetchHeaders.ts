import type { Database } from '../database/Database';
import type { Subscription } from '../database/subscriptions';
import { fetchOverviews, type OverviewRequest } from '../nntp/fetchOverviews';
import type { NntpClient } from '../nntp/NntpClient';
import type { Overview } from '../nntp/parseOverviewLine';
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
// The UI runs each time this many headers have been decoded.
const TASK_HEADER_COUNT = 250;

export interface HeaderRequest {
  subscription: Subscription;
  ranges: NumberRange[];
}

type UndecodedRange = Omit<FetchedRange, 'headers'> & { overviews: Overview[] };

/**
 * The newest headers come first, to fill the screen. The rest follow oldest first, because a parent
 * that arrives before its replies is cheaper to thread.
 */
function splitIntoCommandRanges(ranges: NumberRange[]): NumberRange[] {
  const { highest, remainder } = partitionRanges(ranges, FIRST_RANGE_SIZE);
  return [...highest, ...remainder.flatMap((range) => splitRange(range, RANGE_SIZE))];
}

function isBatchFull(ranges: UndecodedRange[]): boolean {
  const headerCount = ranges.reduce((count, { overviews }) => count + overviews.length, 0);
  return headerCount >= BATCH_HEADER_COUNT || ranges.length >= BATCH_RANGE_COUNT;
}

async function decodeRanges(database: Database, ranges: UndecodedRange[]) {
  const fetchedRanges: FetchedRange[] = [];
  let taskHeaderCount = 0;
  for (const { subscription, range, overviews } of ranges) {
    fetchedRanges.push({ subscription, range, headers: decodeOverviews(subscription, overviews) });
    taskHeaderCount += overviews.length;
    if (taskHeaderCount >= TASK_HEADER_COUNT) {
      await database.waitUntilIdle();
      taskHeaderCount = 0;
    }
  }
  return fetchedRanges;
}

/** Fetches and stores all ranges in one round trip. Returns the refusals by subscription id. */
export async function fetchHeaders(
  database: Database,
  client: NntpClient,
  requests: HeaderRequest[],
  onBatchStored?: () => void,
): Promise<Map<number, AppError>> {
  const errors = new Map<number, AppError>();
  await writeInBatches<UndecodedRange>({
    isBatchFull,
    produceItems(addRange) {
      const overviewRequests = requests.flatMap(({ subscription, ranges }) =>
        splitIntoCommandRanges(ranges).map((range): OverviewRequest => ({
          groupName: subscription.rawName,
          range,
          async onOverviews(overviews) {
            await addRange({ subscription, range, overviews });
          },
          async onError(error) {
            errors.set(subscription.id, error);
          },
        })),
      );
      return fetchOverviews(client, overviewRequests);
    },
    async writeBatch(ranges) {
      const fetchedRanges = await decodeRanges(database, ranges);
      await database.runTransaction((sql) => {
        // The article numbers of a disposed client may belong to the server's previous host.
        client.assertNotCancelled();
        return storeFetchedRanges(sql, fetchedRanges);
      });
      onBatchStored?.();
      await database.waitUntilIdle();
    },
  });
  return errors;
}
