import type { Sql } from './Database';

/** Null restores the charset that the article declares. Search decodes the body again. */
export async function setForcedCharset(sql: Sql, bodyId: number, charset: string | null) {
  await sql.runQuery('UPDATE bodies SET forced_charset = ? WHERE id = ?', [charset, bodyId]);
  await sql.runQuery('DELETE FROM body_texts WHERE body_id = ?', [bodyId]);
}
