import type { Subscription } from '../../database/subscriptions';
import { invalidateTags } from '../../store/baseApi';
import type { AppThunk } from '../../store/createStore';
import { changeGroupCharset } from '../../sync/changeGroupCharset';

/** Choosing the server's default charset removes the override. */
export function selectGroupCharset(subscription: Subscription, charset: string): AppThunk {
  return async (dispatch, _getState, services) => {
    const charsetOverride = charset === subscription.defaultCharset ? null : charset;
    await changeGroupCharset(services, subscription.id, charsetOverride);
    dispatch(invalidateTags(['Subscription', 'Header', 'Body', 'Count']));
  };
}
