import { clearMessageId, markDraftSent, upsertDraft, type DraftContent } from '../database/drafts';
import { decodeArticle, type DecodedArticle } from '../mime/decodeArticle';
import { encodeArticle, type OutgoingArticle } from '../mime/encodeArticle';
import { fetchArticle } from '../nntp/fetchArticles';
import type { NntpClient } from '../nntp/NntpClient';
import { AppError } from '../primitives/AppError';
import { convertToByteString } from '../primitives/byteString';
import { createRandomId } from './createRandomId';
import type { Services } from './services';

const DECODE_OPTIONS = { defaultCharset: 'utf-8' };

/** Returns null when the server does not serve the article, as while it awaits a moderator. */
async function fetchPostedArticle(client: NntpClient, messageId: string) {
  const result = await fetchArticle(client, messageId);
  return result.isFetched ? decodeArticle(result.rawBytes, DECODE_OPTIONS) : null;
}

function serializeEditableFields(article: DecodedArticle): string {
  const { newsgroups, followupTo, replyTo, subject, textPart, attachments } = article;
  const images = attachments.map(({ bytes }) => convertToByteString(bytes));
  return JSON.stringify([newsgroups, followupTo, replyTo, subject, textPart, images]);
}

/**
 * For a draft that was edited between attempts and whose Message-ID the server holds. Unless the
 * server's article equals `article`, records that article as sent, detaches the draft from it and
 * throws `earlierVersionPosted`.
 */
export async function assertCurrentVersionPosted(
  { adapters, database, connections }: Services,
  draft: DraftContent,
  article: OutgoingArticle,
): Promise<void> {
  const { messageId } = article;
  const client = connections.getClient(draft.serverId, 'interactive');
  const posted = await fetchPostedArticle(client, messageId);
  const current = decodeArticle(encodeArticle(article), DECODE_OPTIONS);
  if (posted && serializeEditableFields(posted) === serializeEditableFields(current)) return;

  const earlierVersion = {
    ...draft,
    id: createRandomId(adapters),
    groups: posted?.newsgroups ?? draft.groups,
    subject: posted?.subject ?? draft.subject,
    body: posted?.textPart ?? '',
  };
  await database.runTransaction(async (sql) => {
    await clearMessageId(sql, draft.id);
    await upsertDraft(sql, earlierVersion);
    await markDraftSent(sql, earlierVersion.id, messageId);
  });
  throw new AppError('earlierVersionPosted', `Article ${messageId} differs from draft ${draft.id}`);
}
