import type { Database } from '../../src/database/Database';
import { saveKillFileRule } from '../../src/database/killFileRules';
import { DEFAULT_GROUP, formatMessageId } from '../fakes/formatArticle';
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
export async function insertSentDraft(
  { database, server }: ServerContext,
  groupName = DEFAULT_GROUP,
) {
  await database.runQuery(
    `INSERT INTO drafts (id, server_id, group_names, followup_to, reference_ids, reply_to, subject,
       body, state, message_id, updated_at)
     VALUES ('sent', ?, ?, '[]', '[]', '', ?, 'How long?', 'sent', ?, ?)`,
    [
      server.id,
      JSON.stringify([groupName]),
      OWN_ARTICLE.subject,
      formatMessageId(OWN_ARTICLE.id),
      Date.now(),
    ],
  );
}

/** Adds a kill file rule for every group. `pattern` must be in lower case. */
export function addSubjectRule(database: Database, pattern: string) {
  return database.runTransaction((sql) =>
    saveKillFileRule(sql, { subscriptionId: null, kind: 'subject', pattern, label: pattern }),
  );
}
