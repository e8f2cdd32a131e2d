import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { StyleSheet } from 'react-native';
import { BobbinMark } from '../../ui/BobbinMark';
import { Button } from '../../ui/Button';
import { RowCardItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { CARD_GAP } from '../../ui/tokens';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { DraftsCard } from '../drafts/DraftsCard';
import { PendingScreen } from '../errors/PendingScreen';
import { useRunAction } from '../errors/useRunAction';
import { SwipeHint } from '../hints/SwipeHint';
import { RefreshButton } from '../refresh/RefreshButton';
import { openServerForm } from '../shell/routes';
import { refreshAllServers } from './serverActions';
import { SERVER_AVATAR_SIZE } from './ServerAvatar';
import { ServerRow } from './ServerRow';
import { useListServersQuery } from './serversApi';
import { useForegroundRefresh } from './useForegroundRefresh';

export function ServersScreen() {
  const { data: servers, error } = useListServersQuery();
  const runAction = useRunAction();
  const [requestRefresh, isRefreshing] = useSingleFlight(() => runAction(refreshAllServers()));
  useForegroundRefresh();
  if (!servers) return <PendingScreen error={error} />;
  return (
    <Screen>
      <ScreenHeader variant="tab" title="Servers">
        {servers.length > 0 && (
          <>
            <RefreshButton refresh={{ isRefreshing, requestRefresh }} />
            <Button label="Add server" icon={PlusIcon} onPress={openServerForm} />
          </>
        )}
      </ScreenHeader>
      <List
        testID="server-list"
        data={servers}
        onRefresh={requestRefresh}
        keyExtractor={(server) => server.id}
        renderItem={({ item: server, index }) => (
          <RowCardItem
            index={index}
            rowCount={servers.length}
            dividerInset={SERVER_AVATAR_SIZE + 26}
          >
            <ServerRow server={server} />
          </RowCardItem>
        )}
        ListFooterComponent={
          <>
            {servers.length > 0 && <SwipeHint hintId="serverRow" style={styles.hint} />}
            <DraftsCard />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            isLarge
            icon={BobbinMark}
            title="No servers yet"
            message="Add your news server to start reading. You need its address, and a login if it asks for one."
          >
            <Button label="Add server" icon={PlusIcon} size="large" onPress={openServerForm} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: CARD_GAP },
});
