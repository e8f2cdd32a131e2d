import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Sql } from '../database/Database';
import {
  clearMessageId,
  getDraft,
  markDraftFailed,
  markDraftSending,
  markDraftSent,
  recordTransmission,
  type DraftContent,
} from '../database/drafts';
import { setPostingAllowed } from '../database/servers';
import { POSTER_KEYWORD } from '../mime/conventions';
import { encodeArticle, encodeGroupName, type OutgoingArticle } from '../mime/encodeArticle';
import type { NntpSession } from '../nntp/NntpSession';
import {
  hasArticle,
  isDuplicateRejection,
  listUnknownGroups,
  postArticle,
} from '../nntp/postArticle';
import { AppError, convertToFailure, type Failure } from '../primitives/AppError';
import { assertCurrentVersionPosted } from './assertCurrentVersionPosted';
import { createMessageId } from './createMessageId';
import { createOutgoingArticle } from './createOutgoingArticle';
import { deleteDraftImage } from './draftImage';
import type { Services } from './services';

function hashContent({ groups, followupTo, replyTo, subject, body, image }: DraftContent): string {
  const json = JSON.stringify([groups, followupTo, replyTo, subject, body, image?.path]);
  return bytesToHex(sha256(utf8ToBytes(json)));
}

/** INN accepts a crosspost as long as one of its groups exists, so a typo would go unnoticed. */
async function assertGroupsExist(session: NntpSession, article: OutgoingArticle): Promise<void> {
  const followupGroups = article.followupTo?.filter((name) => name !== POSTER_KEYWORD) ?? [];
  const names = [...new Set([...article.groups, ...followupGroups])];
  const getRawName = (name: string) => encodeGroupName(name, article);
  const unknownRawNames = await listUnknownGroups(session, names.map(getRawName));
  if (unknownRawNames.length === 0) return;
  const detail = names.filter((name) => unknownRawNames.includes(getRawName(name))).join(', ');
  throw new AppError('noSuchGroup', `Server responded with 411 for ${detail}`, detail);
}

/** Resolves once the server holds `article`, from this attempt or an earlier one. */
async function deliverArticle(services: Services, draft: DraftContent, article: OutgoingArticle) {
  const { database, connections } = services;
  const contentHash = hashContent(draft);
  const getTransmittedHash = async () => (await getDraft(database, draft.id)).transmittedHash;

  const client = connections.getClient(draft.serverId, 'interactive');
  const outcome = await client.runOperation(async (session) => {
    // Read on each run, because the client repeats this operation after a network error.
    const wasTransmitted = (await getTransmittedHash()) !== null;
    if (wasTransmitted && (await hasArticle(session, article.messageId))) return 'duplicate';
    await assertGroupsExist(session, article);
    try {
      await postArticle(session, encodeArticle(article), () =>
        recordTransmission(database, draft.id, contentHash),
      );
      return 'accepted';
    } catch (error) {
      if (wasTransmitted && isDuplicateRejection(error)) return 'duplicate';
      throw error;
    }
  });
  if (outcome === 'duplicate' && (await getTransmittedHash()) !== contentHash) {
    await assertCurrentVersionPosted(services, draft, article);
  }
}

async function recordFailure(sql: Sql, draft: DraftContent, failure: Failure): Promise<void> {
  await markDraftFailed(sql, draft.id, failure);
  // INN can remember a rejected Message-ID and would call the corrected article a duplicate.
  if (failure.code === 'postRejected') await clearMessageId(sql, draft.id);
  if (failure.code === 'postingNotAllowed') await setPostingAllowed(sql, draft.serverId, false);
}

/**
 * Posts a stored draft at most once, however often it is called. The draft ends as sent, or as
 * failed with the error that this function throws.
 */
export async function postDraft(services: Services, draftId: string): Promise<void> {
  const { adapters, database } = services;
  const messageId = await markDraftSending(database, draftId, createMessageId(adapters));
  const draft = await getDraft(database, draftId);
  try {
    await deliverArticle(services, draft, await createOutgoingArticle(services, draft, messageId));
    await markDraftSent(database, draftId, messageId);
  } catch (error) {
    await database.runTransactionWithRetry((sql) =>
      recordFailure(sql, draft, convertToFailure(error)),
    );
    throw error;
  }
  // A leftover file must not make a posted article look unsent. It is deleted with its server.
  await deleteDraftImage(adapters, draft).catch(() => undefined);
}
