import { useLocalSearchParams } from 'expo-router';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import type { Server } from '../../database/servers';
import type { Subscription } from '../../database/subscriptions';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen, Toolbar } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { DownloadStatus } from '../download/DownloadStatus';
import { useDownload } from '../download/useDownload';
import { PendingScreen } from '../errors/PendingScreen';
import { RefreshAlert } from '../refresh/RefreshAlert';
import { RefreshButton } from '../refresh/RefreshButton';
import { useRefresh } from '../refresh/useRefresh';
import { useGetServerQuery } from '../servers/serversApi';
import { openGroupBrowser } from '../shell/routes';
import { GroupList } from './GroupList';
import { useListSubscriptionsQuery } from './groupsApi';
import { ServerSummary } from './ServerSummary';

function Groups({ server, subscriptions }: { server: Server; subscriptions: Subscription[] }) {
  const refresh = useRefresh({ serverId: server.id }, subscriptions);
  const requestDownload = useDownload(server.id);
  const fetchTimes = subscriptions.flatMap(({ lastFetchedAt }) => lastFetchedAt ?? []);
  const lastFetchedAt = fetchTimes.length > 0 ? Math.min(...fetchTimes) : null;
  return (
    <Screen>
      <ScreenHeader>
        {subscriptions.length > 0 && (
          <>
            <RefreshButton refresh={refresh} />
            <IconButton
              label="Download all groups for offline"
              icon={DownloadSimpleIcon}
              onPress={() => requestDownload(subscriptions.map(({ id }) => id))}
            />
            <Button label="Browse" icon={CompassIcon} onPress={() => openGroupBrowser(server.id)} />
          </>
        )}
      </ScreenHeader>
      <Toolbar>
        <ServerSummary
          server={server}
          groupCount={subscriptions.length}
          lastFetchedAt={lastFetchedAt}
          isRefreshing={refresh.isRefreshing}
        />
        <RefreshAlert refresh={refresh} serverId={server.id} lastFetchedAt={lastFetchedAt} />
        <DownloadStatus serverId={server.id} />
      </Toolbar>
      <GroupList
        serverId={server.id}
        subscriptions={subscriptions}
        onRefresh={refresh.requestRefresh}
      />
    </Screen>
  );
}

export function GroupsScreen() {
  const { serverId } = useLocalSearchParams<{ serverId: string }>();
  const server = useGetServerQuery(serverId);
  const subscriptions = useListSubscriptionsQuery(serverId);
  if (!server.data || !subscriptions.data)
    return <PendingScreen error={server.error ?? subscriptions.error} />;
  return <Groups server={server.data} subscriptions={subscriptions.data} />;
}
