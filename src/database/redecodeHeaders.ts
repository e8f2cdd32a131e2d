import type { ByteString } from '../primitives/byteString';
import { splitIntoBatches } from '../primitives/splitIntoBatches';
import { deleteBodyTexts } from './bodies';
import type { Sql } from './Database';
import { createHeaderDecoder, getTextValues, TEXT_COLUMNS } from './headerText';
import { applyKillFileRules } from './killFileMatching';
import { queryValues, runWithRows } from './statements';
import { rebuildThreads } from './storeHeaders';
import { getEffectiveCharset, getSubscription } from './subscriptions';

// The UI runs between batches.
const BATCH_SIZE = 250;

interface RawHeaderRow {
  id: number;
  rootId: number;
  rawSubject: ByteString;
  rawFrom: ByteString;
}

function updateTexts(sql: Sql, rows: RawHeaderRow[], charset: string): Promise<void> {
  const decodeFields = createHeaderDecoder(charset);
  const inputColumns = TEXT_COLUMNS.replace(/\w+/g, 'input.$&');
  return runWithRows(
    sql,
    (rowQuery) => `
      WITH input (id, ${TEXT_COLUMNS}) AS (${rowQuery})
      UPDATE headers SET (${TEXT_COLUMNS}) = (${inputColumns})
      FROM input WHERE headers.id = input.id`,
    rows.map(({ id, rawSubject, rawFrom }) => [
      id,
      ...getTextValues(decodeFields(rawSubject, rawFrom)),
    ]),
  );
}

/** Decodes the stored subjects and senders again after the subscription's charset changed. */
export async function redecodeHeaders(sql: Sql, subscriptionId: number): Promise<void> {
  const subscription = await getSubscription(sql, subscriptionId);
  const charset = getEffectiveCharset(subscription);
  const rows = await sql.runQuery<RawHeaderRow>(
    `SELECT id, root_id AS rootId, raw_subject AS rawSubject, raw_from AS rawFrom FROM headers
     WHERE subscription_id = ? AND raw_subject IS NOT NULL`,
    [subscriptionId],
  );
  for (const batch of splitIntoBatches(rows, BATCH_SIZE)) await updateTexts(sql, batch, charset);
  await applyKillFileRules(
    sql,
    rows.map((row) => row.rootId),
  );
  // Subjects that were equal in one charset can differ in another.
  const rootIds = await queryValues<number>(
    sql,
    `SELECT DISTINCT root_id AS value FROM headers
     WHERE subscription_id = ? AND is_subject_only_reply`,
    [subscriptionId],
  );
  await rebuildThreads(sql, rootIds);
  await deleteBodyTexts(sql, subscription);
}
