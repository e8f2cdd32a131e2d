import type { Sql } from '../database/Database';
import { listSubscriptions } from '../database/subscriptions';
import type { ByteString } from '../primitives/byteString';

/** Returns the server's bytes for the name of each subscribed group, by decoded name. */
export async function getRawGroupNames(
  sql: Sql,
  serverId: string,
): Promise<Map<string, ByteString>> {
  const subscriptions = await listSubscriptions(sql, serverId);
  return new Map(subscriptions.map(({ name, rawName }) => [name, rawName]));
}
