import type { SqliteConnection, SqlValue } from '../adapters/types';
import { TaskQueue } from '../primitives/TaskQueue';

export type SqlParameter = SqlValue | boolean;

/** What a repository function needs: the database itself, or one of its transactions. */
export interface Sql {
  runQuery<Row = never>(statement: string, parameters?: SqlParameter[]): Promise<Row[]>;
}

/** `Entity` as SQLite returns it, with 0 or 1 in place of each boolean. */
export type StoredRow<Entity> = {
  [Key in keyof Entity]: Entity[Key] extends boolean ? number : Entity[Key];
};

/** One connection behind one queue, so that no query runs inside another caller's transaction. */
export class Database implements Sql {
  private readonly queue = new TaskQueue();
  private readonly unqueuedSql: Sql;

  constructor(private readonly connection: SqliteConnection) {
    this.unqueuedSql = {
      runQuery: (statement, parameters = []) =>
        connection.queryRows(
          statement,
          parameters.map((value) => (typeof value === 'boolean' ? Number(value) : value)),
        ),
    };
  }

  runQuery<Row = never>(statement: string, parameters?: SqlParameter[]): Promise<Row[]> {
    return this.queue.enqueueTask(() => this.unqueuedSql.runQuery<Row>(statement, parameters));
  }

  /** Steps each statement of `script` to completion and discards its rows. */
  runScript(script: string): Promise<void> {
    return this.queue.enqueueTask(() => this.connection.executeScript(script));
  }

  /** `task` must use its `sql` argument: a query on the database would wait for `task` forever. */
  runTransaction<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.queue.enqueueTask(async () => {
      const sql = this.unqueuedSql;
      await sql.runQuery('BEGIN IMMEDIATE');
      try {
        const result = await task(sql);
        await sql.runQuery('COMMIT');
        return result;
      } catch (error) {
        // After a full disk SQLite has already rolled back, and ROLLBACK itself fails.
        await sql.runQuery('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }
}
