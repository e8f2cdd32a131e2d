import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../primitives/AppError';
import type { GroupListProgress } from '../sync/fetchGroupList';

export type GroupListDownload =
  | { status: 'loading'; progress: GroupListProgress }
  | { status: 'failed'; failure: Failure }
  | { status: 'complete' };

const initialState: Record<string, GroupListDownload | undefined> = {};

/** The latest group list download of each server, by server id. */
export const groupListSlice = createSlice({
  name: 'groupList',
  initialState,
  reducers: {
    groupListDownloadChanged(
      state,
      { payload }: PayloadAction<{ serverId: string; download: GroupListDownload }>,
    ) {
      state[payload.serverId] = payload.download;
    },
    groupListResultCleared(state, { payload: serverId }: PayloadAction<string>) {
      if (state[serverId]?.status !== 'loading') delete state[serverId];
    },
  },
});

export const { groupListDownloadChanged, groupListResultCleared } = groupListSlice.actions;
