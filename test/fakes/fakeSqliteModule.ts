import Sqlite from 'better-sqlite3';

type ParametersByIndex = Record<number, unknown>;

function convertToNativeValue(value: unknown): unknown {
  return Buffer.isBuffer(value) ? Uint8Array.from(value).buffer : value;
}

/** `runAsync` steps once, and `getAllAsync` steps through the remaining rows. */
class NativeStatement {
  private statement?: Sqlite.Statement<unknown[], unknown[]>;
  private rows: IterableIterator<unknown[]> = [].values();

  setStatement(statement: Sqlite.Statement<unknown[], unknown[]>) {
    this.statement = statement;
  }

  async runAsync(_database: unknown, primitives: ParametersByIndex, blobs: ParametersByIndex) {
    const parameters = Object.values({ ...primitives, ...blobs });
    if (this.statement?.reader) this.rows = this.statement.raw().iterate(parameters);
    else this.statement?.run(parameters);
    const firstRow: unknown[] = this.rows.next().value ?? [];
    return { firstRowValues: firstRow.map(convertToNativeValue) };
  }

  async getAllAsync() {
    return Array.from(this.rows, (row) => row.map(convertToNativeValue));
  }

  async getColumnNamesAsync() {
    return this.statement?.columns().map((column) => column.name);
  }

  async finalizeAsync() {
    this.rows.return?.();
  }
}

class NativeDatabase {
  private readonly sqlite = new Sqlite(':memory:');

  async initAsync() {
    this.sqlite.pragma('foreign_keys = OFF');
  }

  async execAsync(script: string) {
    this.sqlite.exec(script);
  }

  async prepareAsync(nativeStatement: NativeStatement, source: string) {
    nativeStatement.setStatement(this.sqlite.prepare(source));
  }
}

/** The ExpoSQLite native module on better-sqlite3, which binds every number as REAL, as iOS does. */
export const fakeSqliteModule = {
  defaultDatabaseDirectory: '/databases',
  async ensureDatabasePathExistsAsync() {},
  NativeDatabase,
  NativeStatement,
};
