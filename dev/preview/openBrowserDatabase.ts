import { openSqliteConnection } from '../../src/adapters/phone/openSqliteConnection';
import type { SqliteConnection } from '../../src/adapters/types';

/** A browser gives SQLite no shared memory, without which WAL needs an exclusive lock. */
export async function openBrowserDatabase(fileName: string): Promise<SqliteConnection> {
  const connection = await openSqliteConnection(fileName);
  await connection.executeScript('PRAGMA locking_mode = EXCLUSIVE');
  return connection;
}
