import type { Database, Sql } from './Database';
import { queryNumber, requireFirstRow } from './statements';

const VACUUM_BATCH_PAGE_COUNT = 2000;

export interface DatabaseUsage {
  databaseBytes: number;
  headerCount: number;
  bodyCount: number;
  draftCount: number;
}

export async function getDatabaseUsage(sql: Sql): Promise<DatabaseUsage> {
  const rows = await sql.runQuery<DatabaseUsage>(
    `SELECT page_count * page_size AS databaseBytes,
       (SELECT count(*) FROM headers) AS headerCount,
       (SELECT count(*) FROM bodies) AS bodyCount,
       (SELECT count(*) FROM drafts WHERE state != 'sent') AS draftCount
     FROM pragma_page_count, pragma_page_size`,
  );
  return requireFirstRow(rows, 'Database usage');
}

/** Returns the pages of deleted rows to the file system. Other queries run between its batches. */
export async function releaseFreePages(database: Database): Promise<void> {
  const freePageCount = await queryNumber(
    database,
    'SELECT freelist_count AS value FROM pragma_freelist_count',
  );
  for (let pageCount = 0; pageCount < freePageCount; pageCount += VACUUM_BATCH_PAGE_COUNT) {
    // This pragma frees one page per step and has no columns, so a query may step it only once.
    await database.runScript(`PRAGMA incremental_vacuum(${VACUUM_BATCH_PAGE_COUNT})`);
  }
  // In WAL mode the files shrink only at a checkpoint.
  await database.runScript('PRAGMA wal_checkpoint(TRUNCATE)');
}
