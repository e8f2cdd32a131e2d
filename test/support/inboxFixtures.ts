import type { Database } from '../../src/database/Database';
import { markDraftSent } from '../../src/database/drafts';
import { saveKillFileRule } from '../../src/database/killFileRules';
import { DEFAULT_GROUP, formatMessageId } from '../fakes/formatArticle';
import { DRAFT_ID, storeDraft } from './draftFixtures';
import type { ServerContext } from './testContext';
import { TEST_SERVER_SETTINGS } from './testServerSettings';

const { posterName, posterEmail } = TEST_SERVER_SETTINGS;

/** An article that bears the test server's from-address. */
export const OWN_ARTICLE = {
  id: 'own',
  subject: 'Question',
  from: `${posterName} <${posterEmail}>`,
};

export const REPLY_ARTICLE = {
  id: 'reply',
  subject: 'Re: Question',
  references: [OWN_ARTICLE.id],
  body: 'Reader wrote:\n> How long?\n\nForty minutes.',
};

/** Stores the draft that sending OWN_ARTICLE leaves behind. */
export async function insertSentDraft(context: ServerContext, groupName = DEFAULT_GROUP) {
  await storeDraft(context, { groups: [groupName], subject: OWN_ARTICLE.subject });
  await markDraftSent(context.database, DRAFT_ID, formatMessageId(OWN_ARTICLE.id));
}

/** Adds a kill file rule for every group. `pattern` must be in lower case. */
export function addSubjectRule(database: Database, pattern: string) {
  return database.runTransaction((sql) =>
    saveKillFileRule(sql, { subscriptionId: null, kind: 'subject', pattern, label: pattern }),
  );
}
