import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteConnection } from '../types';

export async function openSqliteConnection(fileName: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(fileName);
  return {
    executeScript: (script) => database.execAsync(script),
    queryRows: (statement, parameters) => database.getAllAsync(statement, parameters),
  };
}
