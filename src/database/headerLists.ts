import { normalizeSearchText } from '../primitives/normalizeSearchText';
import type { Sql } from './Database';
import { queryHeaders, type ArticleHeader } from './headers';
import { getInboxCondition, type InboxListKind } from './inbox';
import { FIRST_PAGE_CURSOR, PAGE_SIZE, type SqlCondition } from './paging';
import { queryJsonValues } from './statements';

export type SearchField = 'subject' | 'sender';

/** Selects a flat list of headers, newest first. */
export type HeaderScope =
  | { kind: 'favourites'; subscriptionId: number }
  | { kind: 'filtered'; subscriptionId: number }
  | { kind: 'inbox'; listKind: InboxListKind }
  | {
      kind: 'search';
      subscriptionId: number;
      field: SearchField;
      searchText: string;
      filter: 'all' | 'unread' | 'favourites';
    };

const SEARCH_COLUMNS = { subject: 'search_subject', sender: 'search_sender' };
const FILTER_CONDITIONS = {
  all: 'NOT is_filtered',
  unread: 'NOT is_filtered AND NOT is_read',
  // A favourite is an explicit choice, so it takes precedence over a kill file rule.
  favourites: 'is_favourite',
  filtered: 'is_filtered',
};

function getScopeCondition(scope: HeaderScope): SqlCondition {
  switch (scope.kind) {
    case 'favourites':
    case 'filtered':
      return {
        condition: `subscription_id = ? AND ${FILTER_CONDITIONS[scope.kind]}`,
        parameters: [scope.subscriptionId],
      };
    case 'inbox':
      return { condition: getInboxCondition(scope.listKind), parameters: [] };
    case 'search':
      return {
        condition: `subscription_id = ? AND ${FILTER_CONDITIONS[scope.filter]}
          AND instr(${SEARCH_COLUMNS[scope.field]}, ?)`,
        parameters: [scope.subscriptionId, normalizeSearchText(scope.searchText.trim())],
      };
  }
}

export function listHeaderPage(
  sql: Sql,
  scope: HeaderScope,
  cursor = FIRST_PAGE_CURSOR,
): Promise<ArticleHeader[]> {
  const { condition, parameters } = getScopeCondition(scope);
  return queryHeaders(
    sql,
    `WHERE ${condition} AND (date, headers.id) < (?, ?)
     ORDER BY date DESC, headers.id DESC LIMIT ${PAGE_SIZE}`,
    [...parameters, cursor.date, cursor.id],
  );
}

/** Returns the id of every header in `scope`, in list order. */
export function listHeaderIds(sql: Sql, scope: HeaderScope): Promise<number[]> {
  const { condition, parameters } = getScopeCondition(scope);
  return queryJsonValues(
    sql,
    `SELECT id AS value FROM headers WHERE ${condition} ORDER BY date DESC, id DESC`,
    parameters,
  );
}
