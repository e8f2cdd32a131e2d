import type { ThreadableHeader } from '../threading/createThreadTrees';
import type { Sql } from './Database';
import type { HeaderText } from './headerText';
import { resolveThreadLinks } from './resolveThreadLinks';
import { includeSubjectMatches, type ThreadLink, type ThreadMember } from './threadMembers';
import type { UnresolvedReference } from './unresolvedReferences';

export interface NewHeader extends ThreadableHeader {
  articleNumber: number | null;
  byteCount: number;
  lineCount: number;
  groupCount: number;
  text: HeaderText;
}

interface ChangeRequest {
  subscriptionId: number;
  /** Stored headers that must be threaded again. */
  changedMembers: ThreadMember[];
  newHeaders: NewHeader[];
  /** The row id of the first of `newHeaders`. The others follow it. */
  firstNewId: number;
}

/** The writes that make one group's rows equal buildThreads over the whole group. */
export interface HeaderChanges {
  insertions: { subscriptionId: number; header: NewHeader; link: ThreadLink }[];
  movedLinks: ThreadLink[];
  /** The stored headers whose unresolved references are replaced. */
  memberIds: number[];
  unresolvedReferences: UnresolvedReference[];
  /** The old and new roots of every affected thread. */
  rootIds: number[];
}

function isSamePosition(first: ThreadLink, second: ThreadLink): boolean {
  return (
    first.rootId === second.rootId &&
    first.parentId === second.parentId &&
    first.depth === second.depth
  );
}

/** Reads only the affected headers, and writes nothing. */
export async function planHeaderChanges(
  sql: Sql,
  { subscriptionId, changedMembers, newHeaders, firstNewId }: ChangeRequest,
): Promise<HeaderChanges> {
  const members = await includeSubjectMatches(sql, subscriptionId, changedMembers, newHeaders);
  const rowIds = new Map(members.map(({ messageId, id }) => [messageId, id]));
  newHeaders.forEach(({ messageId }, index) => rowIds.set(messageId, firstNewId + index));
  const { getLink, unresolvedReferences } = await resolveThreadLinks(
    sql,
    subscriptionId,
    [...members, ...newHeaders],
    rowIds,
  );

  const insertions = newHeaders.map((header) => ({
    subscriptionId,
    header,
    link: getLink(header),
  }));
  const movedLinks = members
    .filter((member) => !isSamePosition(member, getLink(member)))
    .map(getLink);
  const links = [...members, ...movedLinks, ...insertions.map(({ link }) => link)];
  return {
    insertions,
    movedLinks,
    memberIds: members.map(({ id }) => id),
    unresolvedReferences,
    rootIds: [...new Set(links.map(({ rootId }) => rootId))],
  };
}
