import { findBody } from '../../../src/database/bodies';
import type { Sql } from '../../../src/database/Database';
import { listUnsentDrafts } from '../../../src/database/drafts';
import { listGroupInfos } from '../../../src/database/groupInfos';
import { queryHeaders } from '../../../src/database/headers';
import { getFetchState } from '../../../src/database/fetchStates';
import { listServers } from '../../../src/database/servers';
import { listSubscriptions } from '../../../src/database/subscriptions';
import { convertToByteString } from '../../../src/primitives/byteString';
import type { FaultContext } from './faultContext';

async function readArticles(sql: Sql) {
  const headers = await queryHeaders(sql, 'ORDER BY subscription_id, article_number', []);
  const messageIds = new Map(headers.map(({ id, messageId }) => [id, messageId]));
  return Promise.all(
    headers.map(async ({ id, serverId, rootId, parentId, ...fields }) => {
      const body = await findBody(sql, { serverId, messageId: fields.messageId });
      return {
        ...fields,
        rootMessageId: messageIds.get(rootId),
        parentMessageId: parentId && messageIds.get(parentId),
        rawText: body && convertToByteString(body.rawBytes),
      };
    }),
  );
}

async function readSubscriptions(sql: Sql, serverId: string) {
  return Promise.all(
    (await listSubscriptions(sql, serverId)).map(
      async ({ serverId, lastFetchedAt, ...fields }) => ({
        ...fields,
        missingRanges: (await getFetchState(sql, fields.id)).missingRanges,
      }),
    ),
  );
}

/** Reads what is stored on the phone and the server, without random ids, row ids and times. */
export async function readFinalState({ adapters, database, server, fakeServer }: FaultContext) {
  const servers = await listServers(database);
  return {
    servers: await Promise.all(
      servers.map(async ({ id, passwordRef, createdAt, groupListFetchedAt, ...fields }) => ({
        ...fields,
        password: await adapters.secureStore.getItem(passwordRef),
        isGroupListComplete: groupListFetchedAt !== null,
      })),
    ),
    groupInfos:
      servers.length > 0
        ? await listGroupInfos(database, { serverId: server.id, filterText: '' })
        : [],
    subscriptions: await readSubscriptions(database, server.id),
    articles: await readArticles(database),
    bodyCounts: await database.runQuery('SELECT count(*) FROM bodies'),
    fileCount: adapters.cacheFiles.files.size,
    unsentDraftCount: (await listUnsentDrafts(database)).length,
    postedArticleCount: fakeServer.postedArticles.length,
  };
}
