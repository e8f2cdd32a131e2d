import type { AppThunk } from '../../store/createStore';
import { updateSettings } from '../../store/settingsSlice';

export type HintId = 'serverRow' | 'threadRow' | 'headerCard';

export function dismissHint(hintId: HintId): AppThunk {
  return async (dispatch, getState) => {
    const { dismissedHints } = getState().settings;
    if (dismissedHints.includes(hintId)) return;
    await dispatch(updateSettings({ dismissedHints: [...dismissedHints, hintId] }));
  };
}
