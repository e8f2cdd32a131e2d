import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { BobbinMark } from '../../ui/BobbinMark';
import { Button } from '../../ui/Button';
import { RowCardItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { DraftsCard } from '../drafts/DraftsCard';
import { PendingScreen } from '../errors/PendingScreen';
import { useRunAction } from '../errors/useRunAction';
import { openServerForm } from '../shell/routes';
import { refreshAllServers } from './serverActions';
import { SERVER_AVATAR_SIZE } from './ServerAvatar';
import { ServerRow } from './ServerRow';
import { useListServersQuery } from './serversApi';
import { useForegroundRefresh } from './useForegroundRefresh';

export function ServersScreen() {
  const { data: servers, error } = useListServersQuery();
  const runAction = useRunAction();
  useForegroundRefresh();
  if (!servers) return <PendingScreen error={error} />;
  return (
    <Screen>
      <ScreenHeader variant="tab" title="Servers">
        {servers.length > 0 && (
          <Button label="Add server" icon={PlusIcon} onPress={openServerForm} />
        )}
      </ScreenHeader>
      <List
        testID="server-list"
        data={servers}
        onRefresh={() => runAction(refreshAllServers())}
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
        ListFooterComponent={DraftsCard}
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
