import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../ui/SearchField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { RefreshButton } from '../refresh/RefreshButton';
import type { RefreshControls } from '../refresh/useRefresh';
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

interface ThreadListControlsProps {
  view: ListView;
  refresh: RefreshControls;
  onChange(changes: Partial<ListView>): void;
}

/** Refresh is here because a third button in the screen header would truncate the group's name. */
export function ThreadListControls({ view, refresh, onChange }: ThreadListControlsProps) {
  return (
    <>
      <View style={styles.filterLine}>
        <View style={styles.filter}>
          <SegmentedControl
            label="Show"
            options={FILTER_OPTIONS}
            value={view.filter}
            onChange={(filter) => onChange({ filter })}
          />
        </View>
        <RefreshButton refresh={refresh} />
      </View>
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

const styles = StyleSheet.create({
  filterLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  filter: { flex: 1 },
});
