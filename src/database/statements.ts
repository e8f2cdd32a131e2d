import { AppError } from '../primitives/AppError';
import { splitIntoBatches } from '../primitives/splitIntoBatches';
import type { Sql, SqlParameter } from './Database';

const MAX_ROWS_PER_STATEMENT = 500;

/** The right side of an IN test. Its one parameter is a JSON array of any length. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** Runs a statement over many rows. `createStatement` receives the "VALUES (?, ?), …" clause. */
export async function runWithRows(
  sql: Sql,
  createStatement: (valuesClause: string) => string,
  rows: SqlParameter[][],
): Promise<void> {
  const rowPlaceholder = `(${rows[0]?.map(() => '?').join(',')})`;
  for (const batch of splitIntoBatches(rows, MAX_ROWS_PER_STATEMENT)) {
    const valuesClause = `VALUES ${batch.map(() => rowPlaceholder).join(',')}`;
    await sql.runQuery(createStatement(valuesClause), batch.flat());
  }
}

/** Runs a query that selects one column, aliased as `value`. */
export async function queryValues<Value>(
  sql: Sql,
  statement: string,
  parameters?: SqlParameter[],
): Promise<Value[]> {
  const rows = await sql.runQuery<{ value: Value }>(statement, parameters);
  return rows.map((row) => row.value);
}

/** Returns the first row, or throws `recordNotFound` naming `description`. */
export function requireFirstRow<Row>([row]: Row[], description: string): Row {
  if (row === undefined) throw new AppError('recordNotFound', `${description} does not exist`);
  return row;
}
