import type { ArticleHeader } from '../../database/headers';
import type { DecodedArticle } from '../../mime/decodeArticle';
import { AppError } from '../../primitives/AppError';
import type { AppThunk } from '../../store/createStore';
import { readArticle } from '../../sync/readArticle';
import { showToast } from '../../ui/Toast';
import { loadBody } from '../headers/bodyActions';
import { createMailtoUrl } from './createMailtoUrl';

/** Fetches the body if it is not stored. Returns null when it is unavailable, as when offline. */
export function loadParentArticle(header: ArticleHeader): AppThunk<DecodedArticle | null> {
  return async (dispatch, _getState, { database }) => {
    try {
      await dispatch(loadBody(header));
      return (await readArticle(database, header))?.article ?? null;
    } catch (error) {
      if (error instanceof AppError) return null;
      throw error;
    }
  };
}

export function replyByEmail(header: ArticleHeader): AppThunk {
  return async (dispatch, _getState, { adapters }) => {
    const url = createMailtoUrl(header, await dispatch(loadParentArticle(header)));
    await adapters.sharing
      .openUrl(url)
      .catch(() =>
        showToast({ kind: 'error', title: 'No mail app', message: 'Set one up, then try again.' }),
      );
  };
}
