import { groupByKey } from '../primitives/groupByKey';
import { ThreadLinker, type LinkableHeader, type ThreadLink } from '../threading/ThreadLinker';
import type { Sql } from './Database';
import { listThreadLinks, type GroupHeader } from './threadMembers';

/** Threads `headers` against their stored groups, in two statements for any number of groups. */
export async function resolveThreadLinks(sql: Sql, headers: (GroupHeader & LinkableHeader)[]) {
  const linkersBySubscriptionId = new Map<number, ThreadLinker>();
  groupByKey(headers, (header) => header.subscriptionId).forEach((groupHeaders, subscriptionId) =>
    linkersBySubscriptionId.set(subscriptionId, new ThreadLinker(groupHeaders)),
  );
  const linkers = [...linkersBySubscriptionId.values()];
  const listUnresolvedReferences = () =>
    linkers.flatMap((linker) => linker.listUnresolvedReferences());

  async function loadAnchors(messageIds: string[]): Promise<void> {
    const links = await listThreadLinks(sql, messageIds);
    groupByKey(links, (link) => link.subscriptionId).forEach((groupLinks, subscriptionId) =>
      linkersBySubscriptionId.get(subscriptionId)?.addAnchors(groupLinks),
    );
  }

  // The last reference is usually stored, so the earlier ones are looked up only when it is not.
  await loadAnchors(linkers.flatMap((linker) => linker.listMissingParentIds()));
  await loadAnchors(listUnresolvedReferences().map(([, messageId]) => messageId));

  const linksBySubscriptionId = new Map<number, Map<string, ThreadLink>>();
  for (const [subscriptionId, linker] of linkersBySubscriptionId) {
    linksBySubscriptionId.set(subscriptionId, linker.computeLinks());
  }

  function getLink({ subscriptionId, messageId }: GroupHeader): ThreadLink {
    const link = linksBySubscriptionId.get(subscriptionId)?.get(messageId);
    if (!link) throw new Error(`Message-ID ${messageId} is not in headers`);
    return link;
  }
  return { getLink, unresolvedReferences: listUnresolvedReferences() };
}
