import Sqlite from 'better-sqlite3';
import type { SqliteConnection, SqlValue } from '../../src/adapters/types';

/** Opens real SQLite with the defaults of expo-sqlite. A Buffer holds a serialised database. */
export function openNodeSqlite(
  source: string | Buffer = ':memory:',
): SqliteConnection & { sqlite: Sqlite.Database } {
  const sqlite = new Sqlite(source, { timeout: 0 });
  sqlite.pragma('foreign_keys = OFF');
  return {
    sqlite,
    async executeScript(script) {
      sqlite.exec(script);
    },
    async queryRows<Row>(statementText: string, parameters: SqlValue[]) {
      const statement = sqlite.prepare<[SqlValue[]], Row>(statementText);
      if (statement.reader) return statement.all(parameters);
      statement.run(parameters);
      return [];
    },
  };
}
