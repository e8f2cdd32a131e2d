import type { Database } from '../database/Database';
import type { Subscription } from '../database/subscriptions';
import { fetchOverviews, type OverviewRequest } from '../nntp/fetchOverviews';
import type { NntpClient } from '../nntp/NntpClient';
import type { AppError } from '../primitives/AppError';
import { partitionRanges, splitRange, type NumberRange } from '../primitives/numberRange';
import { storeOverviews } from './storeOverviews';

// One batch is one OVER command and one transaction; the UI runs between batches.
const BATCH_SIZE = 250;
const FIRST_BATCH_SIZE = 100;

export interface HeaderRequest {
  subscription: Subscription;
  ranges: NumberRange[];
}

/**
 * The newest headers come first, to fill the screen. The rest follow oldest first, because a parent
 * that arrives before its replies is cheaper to thread.
 */
function splitIntoBatchRanges(ranges: NumberRange[]): NumberRange[] {
  const { highest, remainder } = partitionRanges(ranges, FIRST_BATCH_SIZE);
  return [...highest, ...remainder.flatMap((range) => splitRange(range, BATCH_SIZE))];
}

/** Fetches and stores all ranges in one round trip. Returns the refusals by subscription id. */
export async function fetchHeaders(
  database: Database,
  client: NntpClient,
  requests: HeaderRequest[],
  onBatchStored?: () => void,
): Promise<Map<number, AppError>> {
  const errors = new Map<number, AppError>();
  const overviewRequests = requests.flatMap(({ subscription: { id, rawName }, ranges }) =>
    splitIntoBatchRanges(ranges).map((range): OverviewRequest => ({
      groupName: rawName,
      range,
      async onOverviews(overviews) {
        await database.runTransactionWhenIdle((sql) => storeOverviews(sql, id, range, overviews));
        onBatchStored?.();
      },
      async onError(error) {
        errors.set(id, error);
      },
    })),
  );
  await fetchOverviews(client, overviewRequests);
  return errors;
}
