import { findBody, type ArticleKey } from '../../database/bodies';
import { setForcedCharset } from '../../database/forcedCharset';
import type { Subscription } from '../../database/subscriptions';
import { invalidateTags } from '../../store/baseApi';
import type { AppThunk } from '../../store/createStore';
import { changeGroupCharset } from '../../sync/changeGroupCharset';
import { getBodyTag } from '../headers/bodyActions';

/** Choosing the server's default charset removes the override. */
export function selectGroupCharset(subscription: Subscription, charset: string): AppThunk {
  return async (dispatch, _getState, services) => {
    const charsetOverride = charset === subscription.defaultCharset ? null : charset;
    await changeGroupCharset(services, subscription.id, charsetOverride);
    dispatch(invalidateTags(['Subscription', 'Header', 'Body', 'Count']));
  };
}

/** Decodes one article as `charset` whatever it declares. Null restores its own label. */
export function forceArticleCharset(
  { bodyId, messageId }: { bodyId: number; messageId: string },
  charset: string | null,
): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.runTransaction((sql) => setForcedCharset(sql, bodyId, charset));
    dispatch(invalidateTags([getBodyTag(messageId)]));
  };
}

export function readRawBytes(key: ArticleKey): AppThunk<Uint8Array | undefined> {
  return async (_dispatch, _getState, { database }) => (await findBody(database, key))?.rawBytes;
}
