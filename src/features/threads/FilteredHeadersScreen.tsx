import { router, useLocalSearchParams } from 'expo-router';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { PendingScreen } from '../errors/PendingScreen';
import { useGetSubscriptionQuery } from '../groups/groupsApi';
import { getMessageHref, openKillFileRules } from '../shell/routes';
import { FlatHeaderList } from './FlatHeaderList';

function openFilteredMessage(headerId: number): void {
  router.push(getMessageHref(headerId, { filter: 'filtered' }));
}

export function FilteredHeadersScreen() {
  const { subscriptionId } = useLocalSearchParams<{ subscriptionId: string }>();
  const { data: subscription, error } = useGetSubscriptionQuery(Number(subscriptionId));
  if (!subscription) return <PendingScreen error={error} />;
  return (
    <Screen>
      <ScreenHeader title="Muted messages" subtitle={subscription.name}>
        <Button label="Rules" variant="secondary" onPress={openKillFileRules} />
      </ScreenHeader>
      <FlatHeaderList
        scope={{ kind: 'filtered', subscriptionId: subscription.id }}
        emptyState={
          <EmptyState
            icon={SpeakerSlashIcon}
            title="No muted messages"
            message="No rule hides anything in this group."
          />
        }
        onOpen={openFilteredMessage}
      />
    </Screen>
  );
}
