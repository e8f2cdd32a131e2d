import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { useMemo } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { PendingScreen } from '../errors/PendingScreen';
import { useGetHeaderQuery, useListThreadHeadersQuery } from '../headers/headersApi';
import { openKillFileRules } from '../shell/routes';
import { ConversationHeader } from './ConversationHeader';
import { ConversationList } from './ConversationList';

function FilteredThreadState() {
  return (
    <ScrollView>
      <EmptyState
        icon={SpeakerSlashIcon}
        title="This thread is muted"
        message="Your mute rules hide all of it."
      >
        <Button label="Mute rules" variant="secondary" onPress={openKillFileRules} />
      </EmptyState>
    </ScrollView>
  );
}

export function ConversationScreen() {
  const params = useLocalSearchParams<{ headerId: string }>();
  const { data: header, error: headerError } = useGetHeaderQuery(Number(params.headerId));
  const { data: threadHeaders, error: threadError } = useListThreadHeadersQuery(
    header?.rootId ?? skipToken,
  );
  const headers = useMemo(
    () => threadHeaders?.filter(({ isFiltered }) => !isFiltered) ?? [],
    [threadHeaders],
  );
  const rootHeader = threadHeaders?.[0];
  const error = headerError ?? threadError;
  if (error || !rootHeader) return <PendingScreen error={error} />;
  return (
    <Screen>
      <ConversationHeader rootHeader={rootHeader} headers={headers} />
      {headers.length > 0 ? (
        <ConversationList thread={rootHeader} headers={headers} threadHeaders={threadHeaders} />
      ) : (
        <FilteredThreadState />
      )}
    </Screen>
  );
}
