import {
  deleteDraft,
  listUnsentDrafts,
  upsertDraft,
  type DraftContent,
} from '../../database/drafts';
import type { ArticleHeader } from '../../database/headers';
import { listSubscriptions } from '../../database/subscriptions';
import { invalidateTags } from '../../store/baseApi';
import type { AppThunk } from '../../store/createStore';
import { cancelArticle } from '../../sync/cancelArticle';
import { deleteDraftImage, type DraftKey } from '../../sync/draftImage';
import { postDraft } from '../../sync/postDraft';
import { refreshSubscriptions } from '../refresh/refreshActions';

/** Runs on every keystroke, so it invalidates nothing; Compose does that when it closes. */
export function saveDraft(draft: DraftContent): AppThunk {
  return (_dispatch, _getState, { database }) => upsertDraft(database, draft);
}

export function countUnsentDrafts(serverId: string): AppThunk<number> {
  return async (_dispatch, _getState, { database }) =>
    (await listUnsentDrafts(database)).filter((draft) => draft.serverId === serverId).length;
}

export function discardDraft(draft: DraftKey): AppThunk {
  return async (dispatch, _getState, { adapters, database }) => {
    await deleteDraft(database, draft.id);
    dispatch(invalidateTags(['Draft']));
    await deleteDraftImage(adapters, draft);
  };
}

export function sendDraft(draft: DraftContent): AppThunk {
  return async (dispatch, _getState, services) => {
    await dispatch(saveDraft(draft));
    try {
      await postDraft(services, draft.id);
    } finally {
      // The attempt may also have changed the server's posting right.
      dispatch(invalidateTags(['Draft', 'Server']));
    }
  };
}

/** Refreshes the subscribed groups that `draft` was posted to. */
export function refreshDraftGroups({ serverId, groups }: DraftContent): AppThunk {
  return async (dispatch, _getState, { database }) => {
    for (const { id, name } of await listSubscriptions(database, serverId)) {
      if (!groups.includes(name)) continue;
      await dispatch(refreshSubscriptions({ serverId, subscriptionId: id }));
    }
  };
}

export function cancelSentArticle(header: ArticleHeader): AppThunk<'removed' | 'stillOnServer'> {
  return async (dispatch, _getState, services) => {
    const outcome = await cancelArticle(services, header);
    dispatch(invalidateTags(['Draft', 'Header', 'Count']));
    return outcome;
  };
}
