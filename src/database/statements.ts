import { AppError } from '../primitives/AppError';
import { splitIntoBatches } from '../primitives/splitIntoBatches';
import type { Sql, SqlParameter } from './Database';

const MAX_ROWS_PER_STATEMENT = 500;

/** The right side of an IN test. Its one parameter is a JSON array of any length. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

export type JsonRow = Exclude<SqlParameter, Uint8Array>[];

/**
 * Runs a statement over many rows. `createStatement` receives a SELECT that yields them. They are
 * bound as one JSON text, because expo-sqlite copies each parameter several times in JavaScript.
 */
export async function runWithRows(
  sql: Sql,
  createStatement: (rowQuery: string) => string,
  rows: JsonRow[],
): Promise<void> {
  const columns = rows[0]?.map((_, index) => `fields ->> ${index}`).join(', ');
  // MATERIALIZED parses each row once, not once per column. ON CONFLICT can only follow a WHERE.
  const statement = createStatement(`
    WITH json_rows AS MATERIALIZED (SELECT jsonb(value) AS fields FROM json_each(?))
    SELECT ${columns} FROM json_rows WHERE TRUE`);
  for (const batch of splitIntoBatches(rows, MAX_ROWS_PER_STATEMENT)) {
    await sql.runQuery(statement, [JSON.stringify(batch)]);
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

/**
 * Like queryValues, for a SELECT whose `value` is a number or JSON. All rows return as one text,
 * because expo-sqlite converts each column of each row in JavaScript.
 */
export async function queryJsonValues<Value>(
  sql: Sql,
  statement: string,
  parameters?: SqlParameter[],
): Promise<Value[]> {
  // SQLite keeps the ORDER BY of a subquery that feeds group_concat.
  const [values] = await queryValues<string | null>(
    sql,
    `SELECT group_concat(value) AS value FROM (${statement})`,
    parameters,
  );
  return JSON.parse(`[${values ?? ''}]`) as Value[];
}

/** Like queryValues, for one number. Returns 0 when there is no row or its value is NULL. */
export async function queryNumber(
  sql: Sql,
  statement: string,
  parameters?: SqlParameter[],
): Promise<number> {
  const [value] = await queryValues<number | null>(sql, statement, parameters);
  return value ?? 0;
}

/** Returns the first row, or throws `recordNotFound` naming `description`. */
export function requireFirstRow<Row>([row]: Row[], description: string): Row {
  if (row === undefined) throw new AppError('recordNotFound', `${description} does not exist`);
  return row;
}
