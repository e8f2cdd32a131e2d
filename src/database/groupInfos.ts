import { createTextDecoder, decodeText } from '../mime/charset';
import type { ActiveGroup, GroupDescription } from '../nntp/listGroups';
import type { ByteString } from '../primitives/byteString';
import { normalizeSearchText } from '../primitives/normalizeSearchText';
import type { Sql } from './Database';
import { getServer, type Server } from './servers';
import { queryNumber, runWithRows } from './statements';

export const GROUP_PAGE_SIZE = 60;

export interface GroupInfo extends ActiveGroup {
  name: string;
  description: string;
}

export interface GroupFilter {
  serverId: string;
  /** Matched against the name and the description. Empty text matches every group. */
  filterText: string;
}

const FILTER_CONDITION =
  'server_id = ? AND (instr(search_name, ?) OR instr(search_description, ?))';

function getFilterParameters({ serverId, filterText }: GroupFilter): string[] {
  const searchText = normalizeSearchText(filterText.trim());
  return [serverId, searchText, searchText];
}

/** Returns one page in name order, starting after `afterRawName`. */
export async function listGroupInfos(
  sql: Sql,
  filter: GroupFilter,
  afterRawName: ByteString = '',
): Promise<GroupInfo[]> {
  const { defaultCharset } = await getServer(sql, filter.serverId);
  const rows = await sql.runQuery<ActiveGroup & GroupDescription>(
    `SELECT raw_name AS rawName, raw_description AS rawDescription, low, high, status
     FROM group_infos WHERE ${FILTER_CONDITION} AND raw_name > ?
     ORDER BY raw_name LIMIT ${GROUP_PAGE_SIZE}`,
    [...getFilterParameters(filter), afterRawName],
  );
  return rows.map(({ rawDescription, ...group }) => ({
    ...group,
    name: decodeText(group.rawName, defaultCharset),
    description: decodeText(rawDescription, defaultCharset),
  }));
}

export function countGroupInfos(sql: Sql, filter: GroupFilter): Promise<number> {
  return queryNumber(
    sql,
    `SELECT count(*) AS value FROM group_infos WHERE ${FILTER_CONDITION}`,
    getFilterParameters(filter),
  );
}

export async function getNextListVersion(sql: Sql, serverId: string): Promise<number> {
  const listVersion = await queryNumber(
    sql,
    'SELECT max(list_version) AS value FROM group_infos WHERE server_id = ?',
    [serverId],
  );
  return listVersion + 1;
}

export function upsertGroupInfos(
  sql: Sql,
  server: Server,
  groups: ActiveGroup[],
  listVersion: number,
): Promise<void> {
  const decodeBytes = createTextDecoder(server.defaultCharset);
  return runWithRows(
    sql,
    (rowQuery) => `
      INSERT INTO group_infos (server_id, raw_name, low, high, status, search_name, list_version)
      ${rowQuery}
      ON CONFLICT DO UPDATE SET low = excluded.low, high = excluded.high,
        status = excluded.status, list_version = excluded.list_version`,
    groups.map(({ rawName, low, high, status }) => [
      server.id,
      rawName,
      low,
      high,
      status,
      normalizeSearchText(decodeBytes(rawName)),
      listVersion,
    ]),
  );
}

/** Stores `descriptions` and derives both search columns in the server's charset. */
export function updateGroupDescriptions(
  sql: Sql,
  server: Server,
  descriptions: GroupDescription[],
): Promise<void> {
  const decodeBytes = createTextDecoder(server.defaultCharset);
  return runWithRows(
    sql,
    (rowQuery) => `
      WITH input (server_id, raw_name, raw_description, search_name, search_description)
        AS (${rowQuery})
      UPDATE group_infos SET raw_description = input.raw_description,
        search_name = input.search_name, search_description = input.search_description
      FROM input
      WHERE group_infos.server_id = input.server_id AND group_infos.raw_name = input.raw_name`,
    descriptions.map(({ rawName, rawDescription }) => [
      server.id,
      rawName,
      rawDescription,
      normalizeSearchText(decodeBytes(rawName)),
      normalizeSearchText(decodeBytes(rawDescription)),
    ]),
  );
}

/** Recomputes the search columns of non-ASCII rows after `server.defaultCharset` changed. */
export async function redecodeGroupInfos(sql: Sql, server: Server): Promise<void> {
  const descriptions = await sql.runQuery<GroupDescription>(
    `SELECT raw_name AS rawName, raw_description AS rawDescription FROM group_infos
     WHERE server_id = ? AND raw_name || raw_description GLOB '*[^ -~]*'`,
    [server.id],
  );
  await updateGroupDescriptions(sql, server, descriptions);
}

/** Deletes the groups that the complete download `listVersion` did not contain. */
export async function deleteUnlistedGroupInfos(sql: Sql, serverId: string, listVersion: number) {
  await sql.runQuery('DELETE FROM group_infos WHERE server_id = ? AND list_version < ?', [
    serverId,
    listVersion,
  ]);
}
