import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../primitives/AppError';

interface RefreshState {
  refreshingSubscriptionIds: number[];
  /** The failure of each server's latest refresh. */
  failuresByServerId: Record<string, Failure | undefined>;
}

interface RefreshResult {
  serverId: string;
  subscriptionIds: number[];
  failure?: Failure;
}

const initialState: RefreshState = { refreshingSubscriptionIds: [], failuresByServerId: {} };

export const refreshSlice = createSlice({
  name: 'refresh',
  initialState,
  reducers: {
    refreshStarted(state, { payload: subscriptionIds }: PayloadAction<number[]>) {
      state.refreshingSubscriptionIds.push(...subscriptionIds);
    },
    refreshEnded(state, { payload }: PayloadAction<RefreshResult>) {
      const endedIds = new Set(payload.subscriptionIds);
      state.refreshingSubscriptionIds = state.refreshingSubscriptionIds.filter(
        (id) => !endedIds.has(id),
      );
      state.failuresByServerId[payload.serverId] = payload.failure;
    },
    refreshFailureCleared(state, { payload: serverId }: PayloadAction<string>) {
      delete state.failuresByServerId[serverId];
    },
  },
});

export const { refreshStarted, refreshEnded, refreshFailureCleared } = refreshSlice.actions;
