import { getEditableDraft, type DraftContent } from '../../database/drafts';
import { getHeader, getHeaderReferences, type ArticleHeader } from '../../database/headers';
import { getServer } from '../../database/servers';
import { getSubscription } from '../../database/subscriptions';
import { POSTER_KEYWORD } from '../../mime/conventions';
import type { DecodedArticle } from '../../mime/decodeArticle';
import { getPlainText } from '../../mime/getPlainText';
import type { Failure } from '../../primitives/AppError';
import type { AppThunk } from '../../store/createStore';
import { createRandomId } from '../../sync/createRandomId';
import type { Services } from '../../sync/services';
import { appendSignature } from '../articleBody/signature';
import { loadParentArticle } from './replyActions';
import { createQuotation, createReplySubject } from './replyText';

/** The route parameters. Exactly one is set. */
export type ComposeParams = { draftId?: string; parentHeaderId?: string; subscriptionId?: string };

export interface ReplyParent {
  header: ArticleHeader;
  /** False when the body, and with it Newsgroups and Followup-To, could not be loaded. */
  isLoaded: boolean;
  followupTo: string[];
}

/** What Compose opens with. A new draft is stored only once the user changes it. */
export interface Composition {
  draft: DraftContent;
  isStored: boolean;
  failure?: Failure | null;
  parent?: ReplyParent;
}

async function createDraft(
  { adapters, database }: Services,
  serverId: string,
  { body = '', ...fields }: Partial<DraftContent>,
): Promise<DraftContent> {
  const { signature } = await getServer(database, serverId);
  return {
    id: createRandomId(adapters),
    serverId,
    groups: [],
    followupTo: [],
    references: [],
    replyTo: '',
    subject: '',
    body: appendSignature(body, signature),
    image: null,
    ...fields,
  };
}

function getReplyGroups(header: ArticleHeader, article: DecodedArticle | null): string[] {
  const followupGroups = article?.followupTo.filter((name) => name !== POSTER_KEYWORD) ?? [];
  if (followupGroups.length > 0) return followupGroups;
  return article?.newsgroups.length ? article.newsgroups : [header.groupName];
}

function startReply(parentHeaderId: number): AppThunk<Composition> {
  return async (dispatch, _getState, services) => {
    const header = await getHeader(services.database, parentHeaderId);
    const article = await dispatch(loadParentArticle(header));
    const draft = await createDraft(services, header.serverId, {
      groups: getReplyGroups(header, article),
      references: [...(await getHeaderReferences(services.database, header.id)), header.messageId],
      subject: createReplySubject(header.subject),
      body: article ? `${createQuotation(header, getPlainText(article))}\n\n` : '',
    });
    const parent = { header, isLoaded: article !== null, followupTo: article?.followupTo ?? [] };
    return { draft, isStored: false, parent };
  };
}

export function startComposition(params: ComposeParams): AppThunk<Composition> {
  return async (dispatch, _getState, services) => {
    if (params.parentHeaderId) return dispatch(startReply(Number(params.parentHeaderId)));
    if (params.draftId) {
      const draft = await getEditableDraft(services.database, params.draftId);
      return { draft, isStored: true, failure: draft.failure };
    }
    const group = await getSubscription(services.database, Number(params.subscriptionId));
    const draft = await createDraft(services, group.serverId, { groups: [group.name] });
    return { draft, isStored: false };
  };
}
