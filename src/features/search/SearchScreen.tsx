import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, Toolbar, useContentPadding } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SearchField } from '../../ui/SearchField';
import { useDebouncedValue } from '../../ui/useDebouncedValue';
import { SearchResults } from './SearchResults';

export const SEARCH_DEBOUNCE_MS = 200;

export function SearchScreen() {
  const contentPadding = useContentPadding();
  const [inputText, setInputText] = useState('');
  const searchText = useDebouncedValue(inputText.trim(), SEARCH_DEBOUNCE_MS);
  return (
    <Screen>
      <ScreenHeader variant="tab" title="Search" />
      <Toolbar>
        <SearchField label="Search all groups" value={inputText} onChangeText={setInputText} />
      </Toolbar>
      {searchText === '' ? (
        <ScrollView contentContainerStyle={contentPadding} keyboardDismissMode="on-drag">
          <EmptyState
            icon={MagnifyingGlassIcon}
            title="Find any message"
            message="Search the subjects, senders and downloaded messages of all your groups. It works offline."
          />
        </ScrollView>
      ) : (
        <SearchResults key={searchText} searchText={searchText} />
      )}
    </Screen>
  );
}
