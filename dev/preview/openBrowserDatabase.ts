import { openSqliteConnection } from '../../src/adapters/phone/openSqliteConnection';
import type { SqliteConnection } from '../../src/adapters/types';

const PAGE_CACHE_KIBIBYTES = 64 * 1024;

/**
 * Makes up for two things that a phone gives SQLite and a browser does not: shared memory, without
 * which WAL needs an exclusive lock, and the operating system's cheap cached reads.
 */
export async function openBrowserDatabase(fileName: string): Promise<SqliteConnection> {
  const connection = await openSqliteConnection(fileName);
  await connection.executeScript(`
    PRAGMA locking_mode = EXCLUSIVE;
    PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES};
  `);
  return connection;
}
