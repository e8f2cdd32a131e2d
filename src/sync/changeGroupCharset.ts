import { redecodeHeaders } from '../database/redecodeHeaders';
import { setCharsetOverride } from '../database/subscriptions';
import type { Services } from './services';

/** Sets `charsetOverride` and re-decodes the stored headers. Null restores the server's default. */
export function changeGroupCharset(
  { database }: Services,
  subscriptionId: number,
  charset: string | null,
): Promise<void> {
  return database.runTransaction(async (sql) => {
    await setCharsetOverride(sql, subscriptionId, charset);
    await redecodeHeaders(sql, subscriptionId);
  });
}
