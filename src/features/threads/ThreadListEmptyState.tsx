import { router } from 'expo-router';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { ChatsIcon } from 'phosphor-react-native/src/icons/Chats';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { Subscription } from '../../database/subscriptions';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { findNextUnreadGroup } from '../groups/findNextUnreadGroup';
import { useListSubscriptionsQuery } from '../groups/groupsApi';
import { getThreadListHref } from '../shell/routes';
import type { ListView } from './listView';

function NextUnreadGroupButton({ subscription }: { subscription: Subscription }) {
  const { data: subscriptions = [] } = useListSubscriptionsQuery(subscription.serverId);
  const nextGroup = findNextUnreadGroup(subscriptions, subscription.id);
  if (!nextGroup) return null;
  return (
    <Button
      label="Next unread group"
      trailingIcon={ArrowRightIcon}
      variant="secondary"
      onPress={() => router.replace(getThreadListHref(nextGroup.id))}
    />
  );
}

export function ThreadListEmptyState({
  subscription,
  view,
}: {
  subscription: Subscription;
  view: ListView;
}) {
  const searchText = view.searchText.trim();
  if (searchText !== '') {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title="No results"
        message={`No ${view.searchField} in this list contains “${searchText}”.`}
      />
    );
  }
  if (view.filter === 'favourites') {
    return (
      <EmptyState
        icon={StarIcon}
        tone="amber"
        title="No favourites"
        message="Tap the star on a message to keep it here."
      />
    );
  }
  if (subscription.lastFetchedAt === null) {
    return (
      <EmptyState icon={ChatsIcon} title="No messages" message="Pull down to fetch this group." />
    );
  }
  if (view.filter === 'unread') {
    return (
      <EmptyState
        icon={ChecksIcon}
        tone="green"
        title="No unread messages"
        message="You have caught up with this group."
      >
        <NextUnreadGroupButton subscription={subscription} />
      </EmptyState>
    );
  }
  const reason =
    subscription.filteredCount > 0 ? 'Everything here is muted' : 'This group is quiet';
  return (
    <EmptyState
      icon={ChatsIcon}
      title="No messages"
      message={`${reason}. Pull down to check for new posts.`}
    />
  );
}
