import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../primitives/AppError';

export interface DownloadRequest {
  serverId: string;
  subscriptionIds: number[];
  /** Started by a refresh, not by the user. */
  isAutomatic?: boolean;
}

export interface DownloadCounts {
  totalCount: number;
  storedCount: number;
  /** Articles that the server no longer has. */
  missingCount: number;
  /** Articles that the server refused or that exceed a size limit. */
  refusedCount: number;
}

export interface Download extends DownloadCounts {
  isRunning: boolean;
  /** A cancelled download keeps running until the bodies that have arrived are stored. */
  isCancelled: boolean;
  /** True while every request that joined the download was automatic. */
  isAutomatic: boolean;
  subscriptionIds: number[];
  /** Subscriptions whose pending bodies have not been listed since they were requested. */
  queuedSubscriptionIds: number[];
  /** Why the download ended early. */
  failure?: Failure;
}

type ServerAction<Payload> = PayloadAction<{ serverId: string } & Payload>;

const NEW_DOWNLOAD: Download = {
  isRunning: true,
  isCancelled: false,
  isAutomatic: true,
  subscriptionIds: [],
  queuedSubscriptionIds: [],
  totalCount: 0,
  storedCount: 0,
  missingCount: 0,
  refusedCount: 0,
};

const initialState: Record<string, Download | undefined> = {};

/** The latest offline download of each server, by server id. */
export const downloadSlice = createSlice({
  name: 'download',
  initialState,
  reducers: {
    /** Starts a download, or extends the one that is running. */
    downloadRequested(state, { payload }: PayloadAction<DownloadRequest>) {
      const { serverId, subscriptionIds, isAutomatic = false } = payload;
      const download = state[serverId]?.isRunning ? state[serverId] : NEW_DOWNLOAD;
      if (download.isCancelled && isAutomatic) return;
      const addRequestedIds = (ids: number[]) => [...new Set([...ids, ...subscriptionIds])];
      state[serverId] = {
        ...download,
        isAutomatic: download.isAutomatic && isAutomatic,
        subscriptionIds: addRequestedIds(download.subscriptionIds),
        queuedSubscriptionIds: addRequestedIds(download.queuedSubscriptionIds),
      };
    },
    downloadQueueTaken(state, { payload: serverId }: PayloadAction<string>) {
      if (state[serverId]) state[serverId].queuedSubscriptionIds = [];
    },
    downloadCountsAdded(state, { payload }: ServerAction<Partial<DownloadCounts>>) {
      const download = state[payload.serverId];
      if (!download) return;
      download.totalCount += payload.totalCount ?? 0;
      download.storedCount += payload.storedCount ?? 0;
      download.missingCount += payload.missingCount ?? 0;
      download.refusedCount += payload.refusedCount ?? 0;
    },
    downloadCancelled(state, { payload: serverId }: PayloadAction<string>) {
      const download = state[serverId];
      if (!download) return;
      download.isCancelled = true;
      download.queuedSubscriptionIds = [];
    },
    downloadEnded(state, { payload }: ServerAction<{ failure?: Failure }>) {
      const download = state[payload.serverId];
      if (!download) return;
      download.isRunning = false;
      download.failure = payload.failure;
    },
    downloadResultDismissed(state, { payload: serverId }: PayloadAction<string>) {
      if (!state[serverId]?.isRunning) delete state[serverId];
    },
  },
});

export const {
  downloadRequested,
  downloadQueueTaken,
  downloadCountsAdded,
  downloadCancelled,
  downloadEnded,
  downloadResultDismissed,
} = downloadSlice.actions;
