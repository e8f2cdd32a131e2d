import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { StyleSheet, View } from 'react-native';
import type { Subscription } from '../../database/subscriptions';
import { Button } from '../../ui/Button';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useRunAction } from '../errors/useRunAction';
import { loadOlderHeaders } from '../refresh/refreshActions';

export function ThreadListFooter({ subscription }: { subscription: Subscription }) {
  const runAction = useRunAction();
  const [loadHeaders, isLoading] = useSingleFlight(() =>
    runAction(loadOlderHeaders(subscription.id)),
  );
  if (!subscription.hasOlderArticles) return null;
  return (
    <View style={styles.footer}>
      <Button
        label="Load older messages"
        icon={ClockCounterClockwiseIcon}
        variant="secondary"
        isBusy={isLoading}
        onPress={loadHeaders}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingVertical: 8 },
});
