import {
  deleteUnlistedGroupInfos,
  getNextListVersion,
  updateGroupDescriptions,
  upsertGroupInfos,
} from '../database/groupInfos';
import { getServer, setGroupListFetchedAt } from '../database/servers';
import {
  listActiveGroups,
  listDescriptions,
  type ActiveGroup,
  type GroupDescription,
} from '../nntp/listGroups';
import { groupByKey } from '../primitives/groupByKey';
import { splitIntoBatches } from '../primitives/splitIntoBatches';
import type { Services } from './services';
import { writeInBatches } from './writeInBatches';

const MAX_BATCH_SIZE = 500;
// Sorting 111,000 whole names would block the JavaScript thread for a second.
const SORTED_PREFIX_LENGTH = 6;

export interface GroupListProgress {
  phase: 'names' | 'descriptions';
  groupCount: number;
}

interface GroupListOptions {
  signal?: AbortSignal;
  /** Called after each stored batch. */
  onProgress?(progress: GroupListProgress): void;
}

/** Servers list groups in any order, and an unsorted batch rewrites one database page per row. */
function writeInPrefixOrder<Entry extends ActiveGroup | GroupDescription>(options: {
  produceItems(addItems: (entries: Entry[]) => void): Promise<void>;
  writeBatch(entries: Entry[]): Promise<void>;
}): Promise<void> {
  return writeInBatches<Entry[]>({
    produceItems: options.produceItems,
    async writeBatch(chunks) {
      const entriesByPrefix = groupByKey(chunks.flat(), ({ rawName }) =>
        rawName.slice(0, SORTED_PREFIX_LENGTH),
      );
      const prefixes = [...entriesByPrefix.keys()].sort();
      const entries = prefixes.flatMap((prefix) => entriesByPrefix.get(prefix) ?? []);
      for (const batch of splitIntoBatches(entries, MAX_BATCH_SIZE))
        await options.writeBatch(batch);
    },
  });
}

/** Downloads the group list, then the descriptions. A cancelled download keeps what arrived. */
export async function fetchGroupList(
  { database, connections }: Services,
  serverId: string,
  { signal, onProgress }: GroupListOptions = {},
): Promise<void> {
  const server = await getServer(database, serverId);
  const client = connections.getClient(serverId, 'bulk');
  const listVersion = await getNextListVersion(database, serverId);
  // A set, because a reconnect delivers the first names twice.
  const storedNames = new Set<string>();

  await writeInPrefixOrder<ActiveGroup>({
    produceItems: (onEntries) => listActiveGroups(client, { onEntries, signal }),
    async writeBatch(groups) {
      await upsertGroupInfos(database, server, groups, listVersion);
      for (const { rawName } of groups) storedNames.add(rawName);
      onProgress?.({ phase: 'names', groupCount: storedNames.size });
    },
  });
  await deleteUnlistedGroupInfos(database, serverId, listVersion);

  await writeInPrefixOrder<GroupDescription>({
    produceItems: (onEntries) => listDescriptions(client, { onEntries, signal }),
    async writeBatch(descriptions) {
      await updateGroupDescriptions(database, server, descriptions);
      onProgress?.({ phase: 'descriptions', groupCount: storedNames.size });
    },
  });
  await setGroupListFetchedAt(database, serverId, Date.now());
}
