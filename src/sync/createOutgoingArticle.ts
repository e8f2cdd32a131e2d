import type { DraftContent } from '../database/drafts';
import { getServer } from '../database/servers';
import type { OutgoingArticle } from '../mime/encodeArticle';
import { deriveCancelLock } from './cancelLock';
import { IMAGE_NAME } from './draftImage';
import { getRawGroupNames } from './getRawGroupNames';
import type { Services } from './services';

/** Completes the draft with the poster, the image's bytes and a Cancel-Lock. */
export async function createOutgoingArticle(
  { adapters, database }: Services,
  draft: DraftContent,
  messageId: string,
): Promise<OutgoingArticle> {
  const { serverId } = draft;
  const rawGroupNames = await getRawGroupNames(database, serverId);
  // The transaction keeps a secret from being created for a server that has just been deleted.
  const { posterName, posterEmail, cancelLock } = await database.runTransaction(async (sql) => ({
    ...(await getServer(sql, serverId)),
    ...(await deriveCancelLock(adapters, { serverId, messageId })),
  }));
  const bytes = draft.image && (await adapters.documentFiles.readFile(draft.image.path));
  return {
    ...draft,
    posterName,
    posterEmail,
    messageId,
    date: Date.now(),
    body: draft.body.trimEnd(),
    image: bytes ? { name: IMAGE_NAME, mimeType: 'image/jpeg', bytes } : undefined,
    rawGroupNames,
    extraHeaders: { 'Cancel-Lock': cancelLock },
  };
}
