import type { Sql } from './Database';
import {
  applyKillFileRules,
  getCriteriaValues,
  listMatchingRootIds,
  type KillFileCriteria,
} from './killFileMatching';
import { queryValues, requireFirstRow } from './statements';

export interface KillFileRule extends KillFileCriteria {
  id: number;
}

/** A group to which a rule can be limited. */
export interface KillFileScope {
  subscriptionId: number;
  groupName: string;
  serverName: string;
}

const RULE_COLUMNS = 'id, subscription_id AS subscriptionId, kind, pattern, label';

/** Returns the newest rule first. */
export function listKillFileRules(sql: Sql): Promise<KillFileRule[]> {
  return sql.runQuery(`SELECT ${RULE_COLUMNS} FROM kill_file_rules ORDER BY id DESC`);
}

export async function hasKillFileRules(sql: Sql): Promise<boolean> {
  return (await sql.runQuery('SELECT 1 FROM kill_file_rules LIMIT 1')).length > 0;
}

export function listKillFileScopes(sql: Sql): Promise<KillFileScope[]> {
  return sql.runQuery(
    `SELECT subscriptions.id AS subscriptionId, subscriptions.name AS groupName,
       servers.name AS serverName
     FROM subscriptions JOIN servers ON servers.id = server_id ORDER BY groupName, serverName`,
  );
}

/** Deletes a rule and unfilters the headers that no other rule matches. */
export async function deleteKillFileRule(sql: Sql, ruleId: number): Promise<void> {
  const [rule] = await sql.runQuery<KillFileRule>(
    `DELETE FROM kill_file_rules WHERE id = ? RETURNING ${RULE_COLUMNS}`,
    [ruleId],
  );
  if (rule) await applyKillFileRules(sql, await listMatchingRootIds(sql, rule));
}

/** Stores and applies a rule, replacing the one with `ruleId` if given. Returns the rule's id. */
export async function saveKillFileRule(
  sql: Sql,
  criteria: KillFileCriteria,
  ruleId?: number,
): Promise<number> {
  if (ruleId !== undefined) await deleteKillFileRule(sql, ruleId);
  // A duplicate would keep the headers filtered after this rule is deleted.
  await sql.runQuery(
    'DELETE FROM kill_file_rules WHERE subscription_id IS ? AND kind = ? AND pattern = ?',
    [criteria.subscriptionId, criteria.kind, criteria.pattern],
  );
  const ids = await queryValues<number>(
    sql,
    `INSERT INTO kill_file_rules (id, subscription_id, kind, pattern, label, created_at)
     VALUES (?, ?, ?, ?, ?, ?) RETURNING id AS value`,
    [ruleId ?? null, ...getCriteriaValues(criteria), Date.now()],
  );
  await applyKillFileRules(sql, await listMatchingRootIds(sql, criteria));
  return requireFirstRow(ids, `Kill file rule for ${criteria.pattern}`);
}
