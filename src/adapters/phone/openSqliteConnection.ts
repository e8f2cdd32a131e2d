import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqliteConnection, SqlValue } from '../types';

export async function openSqliteConnection(fileName: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(fileName);
  // Reuse saves two native calls and the parse. Values are always bound, so the texts are few.
  const preparedStatements = new Map<string, SQLiteStatement>();

  async function queryRows<Row>(statementText: string, parameters: SqlValue[]): Promise<Row[]> {
    const statement =
      preparedStatements.get(statementText) ?? (await database.prepareAsync(statementText));
    preparedStatements.set(statementText, statement);
    try {
      const result = await statement.executeAsync<Row>(parameters);
      return await result.getAllAsync();
    } catch (error) {
      // A failed statement can hold its locks until it is finalised, which repeats the error.
      preparedStatements.delete(statementText);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return { executeScript: (script) => database.execAsync(script), queryRows };
}
