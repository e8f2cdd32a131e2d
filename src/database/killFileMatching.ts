import type { Sql } from './Database';
import { listHeadersById, type ArticleHeader } from './headers';
import { JSON_LIST, queryValues } from './statements';
import { rewriteThreads } from './threads';

export type KillFileRuleKind = 'sender' | 'subject' | 'thread' | 'crosspost';

/** The part of a rule that decides which headers it filters. */
export interface KillFileCriteria {
  /** Null applies the rule to every group. */
  subscriptionId: number | null;
  kind: KillFileRuleKind;
  /** Normalised text, the Message-ID that started a thread, or a minimum group count. */
  pattern: string;
  /** The text as it was typed, or the subject of a thread. */
  label: string;
}

export interface KillFilePreview {
  /** A crosspost counts once. */
  articleCount: number;
  newestHeaders: ArticleHeader[];
}

const PREVIEW_HEADER_COUNT = 5;

// A whole address, a whole "@domain" or whole words of a name: "bo" must not match "Bob".
const MATCHES_SENDER = `
  from_address IN (pattern, label)
  OR lower(substr(from_address, instr(from_address, '@'))) = pattern
  OR instr(' ' || search_sender || ' ', ' ' || pattern || ' ')`;

const MATCHES_RULE = `
  (rule.subscription_id IS NULL OR rule.subscription_id = headers.subscription_id)
  AND CASE kind
    WHEN 'sender' THEN ${MATCHES_SENDER}
    WHEN 'subject' THEN instr(search_subject, pattern)
    WHEN 'crosspost' THEN group_count >= CAST(pattern AS INTEGER)
    WHEN 'thread' THEN pattern IN (message_id, substr(reference_ids, 1, length(pattern)))
  END`;

/** Selects the ids that `ruleTable` filters. A thread rule extends from a match to its thread. */
function createMatchQuery(ruleTable: string, headerCondition: string): string {
  return `
    WITH matches AS (
      SELECT headers.id, root_id, kind FROM headers CROSS JOIN ${ruleTable} AS rule
      WHERE ${headerCondition} AND ${MATCHES_RULE})
    SELECT id FROM matches
    UNION ALL
    SELECT id FROM headers WHERE root_id IN (SELECT root_id FROM matches WHERE kind = 'thread')`;
}

const CRITERIA_MATCH_QUERY = createMatchQuery(
  '(SELECT ? AS subscription_id, ? AS kind, ? AS pattern, ? AS label)',
  'TRUE',
);

/** Returns the values of the columns subscription_id, kind, pattern and label. */
export function getCriteriaValues({ subscriptionId, kind, pattern, label }: KillFileCriteria) {
  return [subscriptionId, kind, pattern, label];
}

export function listMatchingRootIds(sql: Sql, criteria: KillFileCriteria): Promise<number[]> {
  return queryValues(
    sql,
    `SELECT DISTINCT root_id AS value FROM headers WHERE id IN (${CRITERIA_MATCH_QUERY})`,
    getCriteriaValues(criteria),
  );
}

/** Reports the stored articles that `criteria` matches, whether or not they are filtered now. */
export async function previewKillFileRule(
  sql: Sql,
  criteria: KillFileCriteria,
): Promise<KillFilePreview> {
  const rows = await sql.runQuery<{ id: number; articleCount: number }>(
    `SELECT min(id) AS id, count(*) OVER () AS articleCount
     FROM headers WHERE id IN (${CRITERIA_MATCH_QUERY})
     GROUP BY message_id ORDER BY date DESC LIMIT ${PREVIEW_HEADER_COUNT}`,
    getCriteriaValues(criteria),
  );
  const headers = await listHeadersById(
    sql,
    rows.map(({ id }) => id),
  );
  return {
    articleCount: rows[0]?.articleCount ?? 0,
    newestHeaders: headers.sort((first, second) => second.date - first.date),
  };
}

/** Recomputes `isFiltered` in the threads of `rootIds`, but not their counts. */
export async function updateFilteredFlags(sql: Sql, rootIds: number[]): Promise<void> {
  const rootIdList = JSON.stringify([...new Set(rootIds)]);
  const threadCondition = `root_id IN ${JSON_LIST}`;
  await sql.runQuery(
    `UPDATE headers SET is_filtered = NOT is_filtered WHERE ${threadCondition}
       AND is_filtered != (id IN (${createMatchQuery('kill_file_rules', threadCondition)}))`,
    [rootIdList, rootIdList],
  );
}

/** Recomputes `isFiltered` and the counts in the threads of `rootIds`. */
export async function applyKillFileRules(sql: Sql, rootIds: number[]): Promise<void> {
  await updateFilteredFlags(sql, rootIds);
  await rewriteThreads(sql, rootIds);
}
