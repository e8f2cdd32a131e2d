import { encodeUtf8 } from '../mime/charset';
import type { ByteString } from '../primitives/byteString';
import type { Sql } from './Database';
import { JSON_LIST, queryValues } from './statements';

export interface GroupNames {
  serverId: string;
  groups: string[];
}

/** Returns those of `groups` that the cached group list marks as moderated. */
export async function listModeratedGroups(sql: Sql, { serverId, groups }: GroupNames) {
  const rawNames = await queryValues<ByteString>(
    sql,
    `SELECT raw_name AS value FROM group_infos
     WHERE server_id = ? AND raw_name IN ${JSON_LIST} AND status = 'm'`,
    [serverId, JSON.stringify(groups.map(encodeUtf8))],
  );
  return groups.filter((name) => rawNames.includes(encodeUtf8(name)));
}
