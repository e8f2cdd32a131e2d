import { isSubjectOnlyReply } from '../threading/createThreadTrees';
import type { ThreadLink } from '../threading/ThreadLinker';
import type { Sql } from './Database';
import { getTextValues, TEXT_COLUMNS, type HeaderText } from './headerText';
import { queryNumber, runWithRows, type JsonRow } from './statements';
import type { GroupHeader } from './threadMembers';

export interface NewHeader extends GroupHeader {
  articleNumber: number | null;
  byteCount: number;
  lineCount: number;
  groupCount: number;
  text: HeaderText;
}

export async function getNextHeaderId(sql: Sql): Promise<number> {
  const lastId = await queryNumber(
    sql,
    "SELECT seq AS value FROM sqlite_sequence WHERE name = 'headers'",
  );
  return lastId + 1;
}

export function insertHeaderRows(
  sql: Sql,
  headers: NewHeader[],
  getLink: (header: NewHeader) => ThreadLink,
): Promise<void> {
  return runWithRows(
    sql,
    (rowQuery) => `
      INSERT INTO headers (id, root_id, parent_id, depth, subscription_id, article_number,
        message_id, date, byte_count, line_count, group_count, is_subject_only_reply,
        reference_ids, raw_subject, raw_from, ${TEXT_COLUMNS}) ${rowQuery}`,
    headers.map((header) => {
      const { id, rootId, parentId, depth } = getLink(header);
      const row: JsonRow = [
        id,
        rootId,
        parentId,
        depth,
        header.subscriptionId,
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
