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

type Transaction<Result> = (sql: Sql) => Promise<Result>;

/** One connection behind one queue, so that no query runs inside another caller's transaction. */
export class Database implements Sql {
  private readonly queue = new TaskQueue();
  /** Two callers that polled for an idle queue at once would keep it busy forever. */
  private readonly idleWaiterQueue = new TaskQueue();
  private readonly unqueuedSql: Sql;
  private readonly uncommittedTasks = new Set<Transaction<void>>();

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
    return this.enqueueTask(() => this.unqueuedSql.runQuery<Row>(statement, parameters));
  }

  /** Steps each statement of `script` to completion and discards its rows. */
  runScript(script: string): Promise<void> {
    return this.enqueueTask(() => this.connection.executeScript(script));
  }

  /** `task` must use its `sql` argument: a query on the database would wait for `task` forever. */
  runTransaction<Result>(task: Transaction<Result>): Promise<Result> {
    return this.enqueueTask(() => this.executeTransaction(task));
  }

  /**
   * Resolves in a later task, when no query is waiting. A long write calls it between steps,
   * because each query of a screen would otherwise wait for one step.
   */
  waitUntilIdle(): Promise<void> {
    return this.idleWaiterQueue.enqueueTask(async () => {
      // While this query runs, a caller whose own query has just ended can enqueue its next one.
      do await this.runQuery('SELECT 1 WHERE FALSE');
      while (!this.queue.isIdle());
    });
  }

  /**
   * For a write that ends a transient state, which a full disk must not make permanent. It does not
   * reject: after a failure, `task` runs again before each later query until it commits.
   */
  runTransactionWithRetry(task: Transaction<void>): Promise<void> {
    return this.queue.enqueueTask(() => {
      this.uncommittedTasks.add(task);
      return this.attemptUncommittedTasks();
    });
  }

  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.queue.enqueueTask(() =>
      this.uncommittedTasks.size === 0 ? task() : this.attemptUncommittedTasks().then(task),
    );
  }

  private async attemptUncommittedTasks(): Promise<void> {
    for (const task of this.uncommittedTasks) {
      await this.executeTransaction(task).then(
        () => this.uncommittedTasks.delete(task),
        () => undefined,
      );
    }
  }

  private async executeTransaction<Result>(task: Transaction<Result>): Promise<Result> {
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
  }
}
