import type { ArticleHeader } from '../../database/headers';
import type { KillFileCriteria } from '../../database/killFileMatching';
import {
  deleteKillFileRule,
  saveKillFileRule,
  type KillFileRule,
} from '../../database/killFileRules';
import { invalidateTags } from '../../store/baseApi';
import type { AppThunk } from '../../store/createStore';
import { createHeaderCriteria, type HeaderRuleKind } from './ruleCriteria';

function invalidateKillFile() {
  return invalidateTags(['KillFileRule', 'Header', 'Count']);
}

/** Adds a rule. With `ruleId`, it replaces that rule or restores it after its deletion. */
export function saveRule(criteria: KillFileCriteria, ruleId?: number): AppThunk<KillFileRule> {
  return async (dispatch, _getState, { database }) => {
    const id = await database.runTransaction((sql) => saveKillFileRule(sql, criteria, ruleId));
    dispatch(invalidateKillFile());
    return { ...criteria, id };
  };
}

export function addHeaderRule(header: ArticleHeader, kind: HeaderRuleKind): AppThunk<KillFileRule> {
  return async (dispatch, _getState, { database }) =>
    dispatch(saveRule(await createHeaderCriteria(database, header, kind)));
}

/** Returns the deleted rule. */
export function deleteRule(rule: KillFileRule): AppThunk<KillFileRule> {
  return async (dispatch, _getState, { database }) => {
    await database.runTransaction((sql) => deleteKillFileRule(sql, rule.id));
    dispatch(invalidateKillFile());
    return rule;
  };
}
