import { addReadRanges, computeReadRanges } from '../database/readRanges';
import { getServer } from '../database/servers';
import { listSubscriptions, upsertSubscription } from '../database/subscriptions';
import type { ByteString } from '../primitives/byteString';
import type { NumberRange } from '../primitives/numberRange';
import type { Services } from './services';

/** One group of a .newsrc file. */
export interface NewsrcEntry {
  name: ByteString;
  isSubscribed: boolean;
  /** Sorted and merged. */
  readRanges: NumberRange[];
}

export interface PlannedEntry extends NewsrcEntry {
  isNewSubscription: boolean;
}

/** Selects the entries that an import uses: groups subscribed in the file or in the app. */
export async function planNewsrcImport(
  { database }: Services,
  serverId: string,
  entries: NewsrcEntry[],
): Promise<PlannedEntry[]> {
  const subscriptions = await listSubscriptions(database, serverId);
  const subscribedNames = new Set(subscriptions.map(({ rawName }) => rawName));
  return entries
    .filter(({ name, isSubscribed }) => isSubscribed || subscribedNames.has(name))
    .map((entry) => ({ ...entry, isNewSubscription: !subscribedNames.has(entry.name) }));
}

/** Adds subscriptions and read ranges in one transaction. It removes neither. */
export function importNewsrcEntries(
  { database }: Services,
  serverId: string,
  entries: PlannedEntry[],
): Promise<void> {
  return database.runTransaction(async (sql) => {
    const server = await getServer(sql, serverId);
    for (const { name, readRanges } of entries) {
      await addReadRanges(sql, await upsertSubscription(sql, server, name), readRanges);
    }
  });
}

export function listNewsrcEntries(
  { database }: Services,
  serverId: string,
): Promise<NewsrcEntry[]> {
  // The transaction keeps a concurrent refresh from storing headers between the reads.
  return database.runTransaction(async (sql) => {
    const entries: NewsrcEntry[] = [];
    for (const subscription of await listSubscriptions(sql, serverId)) {
      const readRanges = await computeReadRanges(sql, subscription);
      entries.push({ name: subscription.rawName, isSubscribed: true, readRanges });
    }
    return entries;
  });
}
