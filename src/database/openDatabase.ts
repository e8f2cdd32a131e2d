import type { SqliteConnection } from '../adapters/types';
import { AppError } from '../primitives/AppError';
import { Database } from './Database';
import { initialSchema } from './migrations/001-initialSchema';

/** Entry N upgrades format version N to N + 1. A released migration is never edited. */
const MIGRATIONS = [initialSchema];

async function getFormatVersion(connection: SqliteConnection): Promise<number> {
  const [row] = await connection.queryRows<{ user_version: number }>('PRAGMA user_version', []);
  return row?.user_version ?? 0;
}

/** Configures `connection` and applies the pending migrations, each in its own transaction. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  const formatVersion = await getFormatVersion(connection);
  if (formatVersion > MIGRATIONS.length) {
    throw new AppError(
      'databaseTooNew',
      `Format version ${formatVersion} is newer than supported version ${MIGRATIONS.length}`,
    );
  }
  // This pragma writes to the file, and an existing database must open on a full disk.
  if (formatVersion === 0) await connection.executeScript('PRAGMA auto_vacuum = INCREMENTAL');
  await connection.executeScript(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = NORMAL;
    PRAGMA foreign_keys = ON;
    PRAGMA cache_size = -16000;
    PRAGMA temp_store = MEMORY;
  `);
  const database = new Database(connection);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < formatVersion) continue;
    await database.runTransaction(() =>
      connection.executeScript(`${migration} PRAGMA user_version = ${index + 1};`),
    );
  }
  return database;
}
