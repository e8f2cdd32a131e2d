import { router } from 'expo-router';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { StyleSheet } from 'react-native';
import type { Subscription } from '../../database/subscriptions';
import { formatCount } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { GUTTER, MIN_TOUCH_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

/** Says how many of the group's headers are filtered, and opens their list. */
export function FilteredCountRow({ subscription }: { subscription: Subscription }) {
  if (subscription.filteredCount === 0) return null;
  const countLabel = formatCount(subscription.filteredCount, 'muted message');
  return (
    <Touchable
      aria-label={`Show ${countLabel}`}
      onPress={() => router.push(`/muted/${subscription.id}`)}
      style={styles.row}
    >
      <Icon icon={SpeakerSlashIcon} size={16} color="muted" />
      <Text variant="metadata" color="muted" style={styles.count}>
        {countLabel}
      </Text>
      <Text variant="metadata" font="bold" color="violet">
        Show
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingBottom: 12,
    paddingHorizontal: GUTTER,
  },
  count: { flex: 1 },
});
