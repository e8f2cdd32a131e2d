import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { use } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { joinDetails } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Touchable } from '../../ui/Touchable';
import { useListGroupInfosInfiniteQuery } from '../groupBrowser/groupInfosApi';
import { describeGroupStatus } from '../groups/describeGroupStatus';
import { ComposeInput, IsReadOnlyContext } from './ComposeInput';
import type { ComposeValues } from './composeSchema';
import { formatGroupList, splitGroupList } from './groupList';
import { HeaderRow } from './HeaderRow';

const CHIP_GAP = 6;
const EMPTY_INPUT_WIDTH = 4;
const MAX_SUGGESTION_COUNT = 4;
const NEXT_FIELD_NAMES = { groups: 'subject', followupTo: 'replyTo' } as const;

interface GroupSuggestionsProps {
  serverId: string;
  filterText: string;
  excludedNames: string[];
  onSelect(name: string): void;
}

function GroupSuggestions({
  serverId,
  filterText,
  excludedNames,
  onSelect,
}: GroupSuggestionsProps) {
  const { data } = useListGroupInfosInfiniteQuery({ serverId, filterText });
  const groups = data?.pages[0]?.filter(({ name }) => !excludedNames.includes(name)) ?? [];
  return groups
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ name, status, description }) => (
      <ListRow
        key={name}
        title={name}
        subtitle={joinDetails(describeGroupStatus(status), description)}
        searchText={filterText}
        maxLineCount={1}
        trailing={null}
        onPress={() => onSelect(name)}
      />
    ));
}

interface GroupsFieldProps {
  name: 'groups' | 'followupTo';
  label: string;
  hasWideLabel?: boolean;
  placeholder: string;
  serverId: string;
}

/** A list of group names. Complete names are chips; the last one is typed and completed. */
export function GroupsField(props: GroupsFieldProps) {
  const { name: fieldName, label, hasWideLabel, placeholder, serverId } = props;
  const isReadOnly = use(IsReadOnlyContext);
  const { control, setFocus } = useFormContext<ComposeValues>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: fieldName });
  const { names, partialName } = splitGroupList(value);

  function addName(name: string) {
    onChange(formatGroupList([...names, name]));
  }

  function removeName(removedName: string) {
    onChange(formatGroupList(names.filter((name) => name !== removedName)) + partialName);
  }

  return (
    <View>
      <HeaderRow
        label={label}
        hasWideLabel={hasWideLabel}
        errorMessage={fieldState.error?.message}
        trailing={
          <IconButton
            label={`Add to ${label}`}
            icon={PlusIcon}
            variant="plain"
            color="muted"
            onPress={() => setFocus(fieldName)}
          />
        }
      >
        <View style={styles.chips}>
          {names.map((name) => (
            <Touchable
              key={name}
              aria-label={`Remove ${name}`}
              disabled={isReadOnly}
              hitSlop={6}
              style={styles.chip}
              onPress={() => removeName(name)}
            >
              <Chip label={name} tone="violet" trailingIcon={XIcon} />
            </Touchable>
          ))}
          <ComposeInput
            ref={ref}
            aria-label={label}
            accessibilityHint={fieldState.error?.message}
            value={partialName}
            placeholder={names.length === 0 ? placeholder : undefined}
            autoCapitalize="none"
            autoCorrect={false}
            inputMode="email"
            returnKeyType="next"
            submitBehavior="submit"
            onChangeText={(text) => onChange(formatGroupList(names) + text)}
            onSubmitEditing={() =>
              partialName === '' ? setFocus(NEXT_FIELD_NAMES[fieldName]) : addName(partialName)
            }
            style={[styles.input, partialName === '' ? styles.emptyInput : styles.filledInput]}
          />
        </View>
      </HeaderRow>
      {partialName !== '' && !isReadOnly && (
        <GroupSuggestions
          serverId={serverId}
          filterText={partialName}
          excludedNames={names}
          onSelect={addName}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: CHIP_GAP,
    paddingVertical: 8,
  },
  chip: { maxWidth: '92%', paddingVertical: 4 },
  input: { flexGrow: 1, minHeight: 32 },
  // The margin keeps the input on the last line of chips even when they fill it.
  emptyInput: { width: EMPTY_INPUT_WIDTH, marginRight: -(CHIP_GAP + EMPTY_INPUT_WIDTH) },
  filledInput: { width: 140 },
});
