import type { ArticleKey } from '../database/bodies';
import type { Sql } from '../database/Database';
import { deleteDraft, findSentDraft } from '../database/drafts';
import { listHeadersByMessageId, type ArticleHeader } from '../database/headers';
import { deleteHeaders } from '../database/storeHeaders';
import { encodeArticle } from '../mime/encodeArticle';
import { hasArticle, postArticle } from '../nntp/postArticle';
import { AppError } from '../primitives/AppError';
import { deriveCancelLock } from './cancelLock';
import { createMessageId } from './createMessageId';
import { deleteOrphanedBodies } from './deleteOrphanedBodies';
import { getRawGroupNames } from './getRawGroupNames';
import type { Services } from './services';

async function deleteHeaderCopies(sql: Sql, { serverId, messageId }: ArticleKey): Promise<void> {
  const copies = await listHeadersByMessageId(sql, [messageId]);
  const headerIds = copies.filter((copy) => copy.serverId === serverId).map(({ id }) => id);
  await deleteHeaders(sql, headerIds);
}

/** Cancels an article that this app posted. The local copy goes only when the server's has gone. */
export async function cancelArticle(
  services: Services,
  header: ArticleHeader,
): Promise<'removed' | 'stillOnServer'> {
  const { adapters, database, connections } = services;
  const { serverId, messageId } = header;
  // The transaction keeps a secret from being created for a server that has just been deleted.
  const { draft, cancelKey } = await database.runTransaction(async (sql) => {
    const sentDraft = await findSentDraft(sql, header);
    if (!sentDraft) {
      throw new AppError('recordNotFound', `No sent draft has Message-ID ${messageId}`);
    }
    return { draft: sentDraft, ...(await deriveCancelLock(adapters, header)) };
  });
  const controlMessage = encodeArticle({
    posterName: header.fromName,
    posterEmail: header.fromAddress,
    groups: draft.groups,
    rawGroupNames: await getRawGroupNames(database, serverId),
    subject: `cmsg cancel ${messageId}`,
    body: 'Cancelled by its author.',
    references: [],
    messageId: createMessageId(adapters),
    date: Date.now(),
    extraHeaders: { Control: `cancel ${messageId}`, 'Cancel-Key': cancelKey },
  });
  const client = connections.getClient(serverId, 'interactive');
  const isStillOnServer = await client.runOperation(async (session) => {
    if (!(await hasArticle(session, messageId))) return false;
    await postArticle(session, controlMessage);
    // INN answers 240 even to a cancel that it does not execute.
    return hasArticle(session, messageId);
  });
  if (isStillOnServer) return 'stillOnServer';

  await database.runTransaction(async (sql) => {
    await deleteHeaderCopies(sql, header);
    await deleteDraft(sql, draft.id);
  });
  await deleteOrphanedBodies(services, serverId);
  return 'removed';
}
