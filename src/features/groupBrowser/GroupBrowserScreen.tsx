import { useLocalSearchParams } from 'expo-router';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useEffect, useState } from 'react';
import type { Server } from '../../database/servers';
import { useAppSelector } from '../../store/hooks';
import { RowCardItem } from '../../ui/Card';
import { formatCount } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { List } from '../../ui/List';
import { Screen, Toolbar } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SearchField } from '../../ui/SearchField';
import { SectionLabel } from '../../ui/Section';
import { PendingScreen } from '../errors/PendingScreen';
import { useRunAction } from '../errors/useRunAction';
import { useListSubscriptionsQuery } from '../groups/groupsApi';
import { useGetServerQuery } from '../servers/serversApi';
import { downloadGroupList, downloadGroupListIfEmpty } from './groupBrowserActions';
import { GroupInfoRow } from './GroupInfoRow';
import { useCountGroupInfosQuery, useListGroupInfosInfiniteQuery } from './groupInfosApi';
import { GroupListStatus } from './GroupListStatus';
import { NoMatchingGroups } from './NoMatchingGroups';

function GroupBrowser({ server }: { server: Server }) {
  const serverId = server.id;
  const runAction = useRunAction();
  const [filterText, setFilterText] = useState('');
  const download = useAppSelector((state) => state.groupList[serverId]);
  const { data: subscriptions = [] } = useListSubscriptionsQuery(serverId);
  const { data, fetchNextPage } = useListGroupInfosInfiniteQuery({ serverId, filterText });
  const { data: matchCount = 0 } = useCountGroupInfosQuery({ serverId, filterText });
  const groups = data?.pages.flat() ?? [];
  const subscriptionsByRawName = new Map(
    subscriptions.map((subscription) => [subscription.rawName, subscription]),
  );
  const isDownloading = download?.status === 'loading';
  const countLabel = filterText.trim()
    ? formatCount(matchCount, 'match', 'matches')
    : formatCount(matchCount, 'group');
  const reloadList = () => runAction(downloadGroupList(serverId));

  useEffect(() => {
    void runAction(downloadGroupListIfEmpty(serverId));
  }, [runAction, serverId]);

  return (
    <Screen>
      <ScreenHeader title="Browse groups" subtitle={server.name}>
        <IconButton
          label="Reload group list"
          icon={ArrowClockwiseIcon}
          isDisabled={isDownloading}
          onPress={reloadList}
        />
      </ScreenHeader>
      <Toolbar>
        <SearchField label="Filter groups" value={filterText} onChangeText={setFilterText} />
        <GroupListStatus server={server} download={download} onReload={reloadList} />
      </Toolbar>
      <List
        scrollResetKey={filterText}
        data={groups}
        keyExtractor={({ rawName }) => rawName}
        onEndReached={fetchNextPage}
        ListHeaderComponent={groups.length > 0 ? <SectionLabel>{countLabel}</SectionLabel> : null}
        ListEmptyComponent={
          data && !isDownloading ? (
            <NoMatchingGroups serverId={serverId} filterText={filterText} />
          ) : null
        }
        renderItem={({ item: group, index }) => (
          <RowCardItem index={index} rowCount={groups.length}>
            <GroupInfoRow
              serverId={serverId}
              group={group}
              subscription={subscriptionsByRawName.get(group.rawName)}
              filterText={filterText}
            />
          </RowCardItem>
        )}
      />
    </Screen>
  );
}

export function GroupBrowserScreen() {
  const { serverId } = useLocalSearchParams<{ serverId: string }>();
  const { data: server, error } = useGetServerQuery(serverId);
  return server ? <GroupBrowser server={server} /> : <PendingScreen error={error} />;
}
