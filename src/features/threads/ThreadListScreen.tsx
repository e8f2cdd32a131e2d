import { skipToken } from '@reduxjs/toolkit/query';
import { router, useLocalSearchParams } from 'expo-router';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useCallback } from 'react';
import type { Server } from '../../database/servers';
import type { Subscription } from '../../database/subscriptions';
import { formatCount, joinDetails } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { Screen, Toolbar } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SkeletonCards } from '../../ui/Skeleton';
import { PendingScreen } from '../errors/PendingScreen';
import { useGetSubscriptionQuery } from '../groups/groupsApi';
import { describeUnreadCount } from '../headers/headerLabels';
import { useMarkRead } from '../headers/useMarkRead';
import { RefreshAlert } from '../refresh/RefreshAlert';
import { useRefresh } from '../refresh/useRefresh';
import { useGetServerQuery } from '../servers/serversApi';
import { getMessageHref, openCompose } from '../shell/routes';
import { FilteredCountRow } from './FilteredCountRow';
import { FlatHeaderList } from './FlatHeaderList';
import { GroupNotices } from './GroupNotices';
import { getListScope } from './listView';
import { ThreadedList } from './ThreadedList';
import { ThreadListControls } from './ThreadListControls';
import { ThreadListEmptyState } from './ThreadListEmptyState';
import { ThreadListFooter } from './ThreadListFooter';
import { useListView } from './useListView';

function ThreadList({ server, subscription }: { server: Server; subscription: Subscription }) {
  const { id: subscriptionId, unreadCount, threadCount, lastFetchedAt, errorCode } = subscription;
  const markRead = useMarkRead();
  const refresh = useRefresh({ serverId: server.id, subscriptionId }, [subscription]);
  const { view, changeView } = useListView();
  const listScope = getListScope(subscriptionId, view);
  const hasFailed = Boolean(refresh.failure ?? errorCode);
  const isFirstLoad = lastFetchedAt === null && (refresh.isRefreshing || !hasFailed);
  const listProps = {
    emptyState: isFirstLoad ? (
      <SkeletonCards label="Loading messages" />
    ) : (
      <ThreadListEmptyState subscription={subscription} view={view} />
    ),
    listHeader: (
      <>
        <GroupNotices isPostingAllowed={server.isPostingAllowed} errorCode={errorCode} />
        {view.filter !== 'favourites' && <FilteredCountRow subscription={subscription} />}
      </>
    ),
    footer: <ThreadListFooter subscription={subscription} />,
    onOpen: useCallback((headerId: number) => router.push(getMessageHref(headerId, view)), [view]),
    onRefresh: refresh.requestRefresh,
  };
  const counts = joinDetails(describeUnreadCount(unreadCount), formatCount(threadCount, 'thread'));

  return (
    <Screen>
      <ScreenHeader title={subscription.name} subtitle={threadCount > 0 ? counts : server.name}>
        <IconButton
          label="Mark group read"
          icon={ChecksIcon}
          onPress={() => markRead({ kind: 'group', id: subscriptionId })}
        />
        <IconButton
          label="Compose"
          icon={PencilSimpleIcon}
          variant="primary"
          isDisabled={!server.isPostingAllowed}
          onPress={() => openCompose({ subscriptionId })}
        />
      </ScreenHeader>
      <Toolbar>
        <ThreadListControls view={view} refresh={refresh} onChange={changeView} />
        <RefreshAlert refresh={refresh} serverId={server.id} lastFetchedAt={lastFetchedAt} />
      </Toolbar>
      {listScope.layout === 'threads' ? (
        <ThreadedList scope={listScope.scope} {...listProps} />
      ) : (
        <FlatHeaderList scope={listScope.scope} {...listProps} />
      )}
    </Screen>
  );
}

export function ThreadListScreen() {
  const { subscriptionId } = useLocalSearchParams<{ subscriptionId: string }>();
  const subscription = useGetSubscriptionQuery(Number(subscriptionId));
  const server = useGetServerQuery(subscription.data?.serverId ?? skipToken);
  if (!subscription.data || !server.data)
    return <PendingScreen error={subscription.error ?? server.error} />;
  return <ThreadList server={server.data} subscription={subscription.data} />;
}
