import { useAppSelector } from '../../store/hooks';
import { updateSettings, type Settings } from '../../store/settingsSlice';
import { useRunAction } from '../errors/useRunAction';

/** Returns one setting and the function that saves a new value for it. */
export function useSetting<Key extends keyof Settings>(key: Key) {
  const runAction = useRunAction();
  const value = useAppSelector((state) => state.settings[key]);
  const setValue = (newValue: Settings[Key]) => void runAction(updateSettings({ [key]: newValue }));
  return [value, setValue] as const;
}
