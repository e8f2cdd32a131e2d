import type { Sql, StoredRow } from './Database';
import { requireFirstRow } from './statements';

/** The fields that the user enters. */
export interface ServerSettings {
  name: string;
  host: string;
  port: number;
  useTls: boolean;
  requiresLogin: boolean;
  username: string;
  defaultCharset: string;
  posterName: string;
  posterEmail: string;
  signature: string;
  maxFetch: number;
}

interface ServerRecord extends ServerSettings {
  id: string;
  /** The key of the password in the secure store. */
  passwordRef: string;
  createdAt: number;
  isVerified: boolean;
}

export interface Server extends ServerRecord {
  isPostingAllowed: boolean;
  /** While true, no operation starts without a user action. */
  hasAuthFailed: boolean;
  groupListFetchedAt: number | null;
  unreadCount: number;
}

const SELECT_SERVERS = `
  SELECT id, name, host, port, use_tls AS useTls, requires_login AS requiresLogin, username,
    password_ref AS passwordRef, default_charset AS defaultCharset, poster_name AS posterName,
    poster_email AS posterEmail, signature, max_fetch AS maxFetch, created_at AS createdAt,
    is_verified AS isVerified, is_posting_allowed AS isPostingAllowed,
    has_auth_failed AS hasAuthFailed, group_list_fetched_at AS groupListFetchedAt,
    (SELECT coalesce(sum(unread_count), 0) FROM subscriptions WHERE server_id = servers.id)
      AS unreadCount
  FROM servers`;

function convertRow(row: StoredRow<Server>): Server {
  return {
    ...row,
    useTls: row.useTls === 1,
    requiresLogin: row.requiresLogin === 1,
    isVerified: row.isVerified === 1,
    isPostingAllowed: row.isPostingAllowed === 1,
    hasAuthFailed: row.hasAuthFailed === 1,
  };
}

export async function listServers(sql: Sql): Promise<Server[]> {
  const rows = await sql.runQuery<StoredRow<Server>>(
    `${SELECT_SERVERS} ORDER BY created_at, rowid`,
  );
  return rows.map(convertRow);
}

export async function getServer(sql: Sql, serverId: string): Promise<Server> {
  const rows = await sql.runQuery<StoredRow<Server>>(`${SELECT_SERVERS} WHERE id = ?`, [serverId]);
  return convertRow(requireFirstRow(rows, `Server ${serverId}`));
}

/** Inserts or updates `server`. An update clears `hasAuthFailed`. */
export async function upsertServer(sql: Sql, server: ServerRecord): Promise<void> {
  const values = {
    id: server.id,
    name: server.name,
    host: server.host,
    port: server.port,
    use_tls: server.useTls,
    requires_login: server.requiresLogin,
    username: server.username,
    password_ref: server.passwordRef,
    default_charset: server.defaultCharset,
    poster_name: server.posterName,
    poster_email: server.posterEmail,
    signature: server.signature,
    max_fetch: server.maxFetch,
    created_at: server.createdAt,
    is_verified: server.isVerified,
    has_auth_failed: false,
  };
  const columns = Object.keys(values);
  await sql.runQuery(
    `INSERT INTO servers (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (id) DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join()}`,
    Object.values(values),
  );
}

export async function setPostingAllowed(sql: Sql, serverId: string, isAllowed: boolean) {
  await sql.runQuery('UPDATE servers SET is_posting_allowed = ? WHERE id = ?', [
    isAllowed,
    serverId,
  ]);
}

export async function setAuthFailed(sql: Sql, serverId: string, hasFailed: boolean) {
  await sql.runQuery('UPDATE servers SET has_auth_failed = ? WHERE id = ?', [hasFailed, serverId]);
}

export async function setGroupListFetchedAt(sql: Sql, serverId: string, time: number | null) {
  await sql.runQuery('UPDATE servers SET group_list_fetched_at = ? WHERE id = ?', [time, serverId]);
}

/** Foreign keys cascade the deletion to every row of the server. */
export async function deleteServerRows(sql: Sql, serverId: string): Promise<void> {
  await sql.runQuery('DELETE FROM servers WHERE id = ?', [serverId]);
}
