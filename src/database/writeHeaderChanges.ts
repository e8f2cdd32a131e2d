import { isSubjectOnlyReply } from '../threading/createThreadTrees';
import type { Sql } from './Database';
import { initializeFlags } from './headerFlags';
import { getTextValues, TEXT_COLUMNS } from './headerText';
import { updateFilteredFlags } from './killFileMatching';
import { hasKillFileRules } from './killFileRules';
import type { HeaderChanges } from './planHeaderChanges';
import { runWithRows, type JsonRow } from './statements';
import { updateThreadLinks } from './threadMembers';
import { rewriteThreads } from './threads';
import { deleteUnresolvedReferences, insertUnresolvedReferences } from './unresolvedReferences';

function insertHeaderRows(sql: Sql, insertions: HeaderChanges['insertions']): Promise<void> {
  return runWithRows(
    sql,
    (rowQuery) => `
      INSERT INTO headers (id, root_id, parent_id, depth, subscription_id, article_number,
        message_id, date, byte_count, line_count, group_count, is_subject_only_reply,
        reference_ids, raw_subject, raw_from, ${TEXT_COLUMNS}) ${rowQuery}`,
    insertions.map(({ subscriptionId, header, link }) => {
      const row: JsonRow = [
        link.id,
        link.rootId,
        link.parentId,
        link.depth,
        subscriptionId,
        header.articleNumber,
        header.messageId,
        header.date,
        header.byteCount,
        header.lineCount,
        header.groupCount,
        isSubjectOnlyReply(header),
        header.references.join(' '),
        header.text.rawSubject,
        header.text.rawFrom,
      ];
      return row.concat(getTextValues(header.text));
    }),
  );
}

/** Writes the changes of all groups with one set of statements. */
export async function writeHeaderChanges(sql: Sql, groups: HeaderChanges[]): Promise<void> {
  const insertions = groups.flatMap((group) => group.insertions);
  const movedLinks = groups.flatMap((group) => group.movedLinks);
  const memberIds = groups.flatMap((group) => group.memberIds);
  const unresolvedReferences = groups.flatMap((group) => group.unresolvedReferences);
  const rootIds = groups.flatMap((group) => group.rootIds);

  await updateThreadLinks(sql, movedLinks);
  await insertHeaderRows(sql, insertions);
  if (insertions[0]) await initializeFlags(sql, insertions[0].link.id);
  await deleteUnresolvedReferences(sql, memberIds);
  await insertUnresolvedReferences(sql, unresolvedReferences);
  if (await hasKillFileRules(sql)) await updateFilteredFlags(sql, rootIds);
  await rewriteThreads(sql, rootIds);
}
