import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { showToast } from '../../ui/Toast';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useRunAction } from '../errors/useRunAction';
import { subscribeByName } from './groupBrowserActions';

// Dot-separated components without the characters that RFC 3977 reserves for wildmats.
const GROUP_NAME = /^[^\s.!*,?[\\\]]+(?:\.[^\s.!*,?[\\\]]+)+$/;

export function NoMatchingGroups({
  serverId,
  filterText,
}: {
  serverId: string;
  filterText: string;
}) {
  const runAction = useRunAction();
  const groupName = filterText.trim().toLowerCase();
  const [subscribeGroup, isSubscribing] = useSingleFlight(async () => {
    const isFound = await runAction(subscribeByName(serverId, groupName));
    if (isFound === true) showToast({ title: `Subscribed to ${groupName}` });
    if (isFound === false) showToast({ kind: 'error', title: `This server has no ${groupName}` });
  });

  if (groupName === '') {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title="No groups listed"
        message="Reload the list, or type a group’s full name to subscribe to it."
      />
    );
  }
  const isGroupName = GROUP_NAME.test(groupName);
  return (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title="No matching groups"
      message={
        isGroupName
          ? 'The server may carry this group without listing it.'
          : 'Try a shorter word, or type a group’s full name.'
      }
    >
      {isGroupName && (
        <Button
          label={`Subscribe to ${groupName}`}
          variant="secondary"
          isBusy={isSubscribing}
          onPress={subscribeGroup}
        />
      )}
    </EmptyState>
  );
}
