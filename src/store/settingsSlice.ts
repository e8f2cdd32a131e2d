import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { KeyValueStore } from '../adapters/types';
import type { AppThunk } from './createStore';

export const SETTINGS_STORAGE_KEY = 'settings';

// A missing or invalid field takes its default and leaves the other fields as they are.
const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  textScale: z.number().min(0.8).max(2).catch(1),
  isReflowEnabled: z.boolean().catch(true),
  offlineDownloadMode: z.enum(['never', 'wifi', 'always']).catch('never'),
  /** Read articles older than this are removed. Null keeps everything. */
  retentionDays: z.number().positive().nullable().catch(null),
  threadFilter: z.enum(['all', 'unread', 'favourites']).catch('all'),
  dismissedHints: z.array(z.string()).catch([]),
});

export type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS = settingsSchema.parse({});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

/** Unreadable settings yield the defaults: they must not keep the app from starting. */
export async function loadSettings(storage: KeyValueStore): Promise<Settings> {
  try {
    return settingsSchema.parse(JSON.parse((await storage.getItem(SETTINGS_STORAGE_KEY)) ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return async (dispatch, getState, { adapters }) => {
    dispatch(settingsSlice.actions.settingsChanged(changes));
    await adapters.settingsStorage.setItem(
      SETTINGS_STORAGE_KEY,
      JSON.stringify(getState().settings),
    );
  };
}
