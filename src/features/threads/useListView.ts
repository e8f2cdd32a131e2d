import { useState } from 'react';
import { useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settingsSlice';
import { useRunAction } from '../errors/useRunAction';
import type { ListView } from './listView';

/** The view of one thread list. It starts with the filter that was chosen last, in any group. */
export function useListView() {
  const runAction = useRunAction();
  const lastFilter = useAppSelector((state) => state.settings.threadFilter);
  const [view, setView] = useState<ListView>({
    filter: lastFilter,
    searchText: '',
    searchField: 'subject',
  });

  function changeView(changes: Partial<ListView>) {
    setView({ ...view, ...changes });
    const { filter } = changes;
    if (filter && filter !== 'filtered') void runAction(updateSettings({ threadFilter: filter }));
  }

  return { view, changeView };
}
