import { SearchField } from '../../ui/SearchField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import type { ListView } from './listView';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'unread', label: 'Unread' },
  { value: 'favourites', label: 'Favourites' },
] as const;

const SEARCH_FIELD_OPTIONS = [
  { value: 'subject', label: 'Subject' },
  { value: 'sender', label: 'Sender' },
] as const;

export function ThreadListControls({
  view,
  onChange,
}: {
  view: ListView;
  onChange(changes: Partial<ListView>): void;
}) {
  return (
    <>
      <SegmentedControl
        label="Show"
        options={FILTER_OPTIONS}
        value={view.filter}
        onChange={(filter) => onChange({ filter })}
      />
      <SearchField
        label="Search"
        value={view.searchText}
        onChangeText={(searchText) => onChange({ searchText })}
        trailing={
          <SegmentedControl
            isCompact
            label="Match"
            options={SEARCH_FIELD_OPTIONS}
            value={view.searchField}
            onChange={(searchField) => onChange({ searchField })}
          />
        }
      />
    </>
  );
}
