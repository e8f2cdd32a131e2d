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
import type { Services } from './services';
import { writeInBatches } from './writeInBatches';

const MAX_BATCH_SIZE = 500;

export interface GroupListProgress {
  phase: 'names' | 'descriptions';
  groupCount: number;
}

interface GroupListOptions {
  signal?: AbortSignal;
  /** Called after each stored batch. */
  onProgress?(progress: GroupListProgress): void;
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

  await writeInBatches<ActiveGroup>({
    maxBatchSize: MAX_BATCH_SIZE,
    produceItems: (onEntries) => listActiveGroups(client, { onEntries, signal }),
    async writeBatch(groups) {
      await upsertGroupInfos(database, server, groups, listVersion);
      for (const { rawName } of groups) storedNames.add(rawName);
      onProgress?.({ phase: 'names', groupCount: storedNames.size });
    },
  });
  await deleteUnlistedGroupInfos(database, serverId, listVersion);

  await writeInBatches<GroupDescription>({
    maxBatchSize: MAX_BATCH_SIZE,
    produceItems: (onEntries) => listDescriptions(client, { onEntries, signal }),
    async writeBatch(descriptions) {
      await updateGroupDescriptions(database, server, descriptions);
      onProgress?.({ phase: 'descriptions', groupCount: storedNames.size });
    },
  });
  await setGroupListFetchedAt(database, serverId, Date.now());
}
