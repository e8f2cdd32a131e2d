import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { ArticleHeader } from '../../database/headers';
import { Card } from '../../ui/Card';
import { formatDateTime, joinDetails } from '../../ui/format';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/tokens';
import { useSwipeGesture } from '../../ui/useSwipeGesture';
import { getSenderLabel, getSubjectLabel } from '../headers/headerLabels';
import { HeaderMarks } from '../headers/HeaderMarks';
import { SenderAvatar } from '../headers/SenderAvatar';
import type { Direction } from './readingOrder';

const SWIPE_ACTIONS = [
  { name: 'next', label: 'Next message' },
  { name: 'previous', label: 'Previous message' },
];

export function HeaderCard({
  header,
  onSwipe,
}: {
  header: ArticleHeader;
  onSwipe(direction: Direction): void;
}) {
  const { gesture, swipeStyle } = useSwipeGesture({
    testId: 'swipe-header-card',
    onSwipe: (direction) => onSwipe(direction === 'left' ? 'next' : 'previous'),
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View testID="header-card" style={swipeStyle}>
        <Card style={styles.card}>
          <Text
            role="heading"
            variant="heading"
            accessibilityActions={SWIPE_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              onSwipe(nativeEvent.actionName === 'next' ? 'next' : 'previous')
            }
          >
            {getSubjectLabel(header)}
          </Text>
          <View style={styles.senderRow}>
            <SenderAvatar sender={header} size={40} />
            <View style={styles.texts}>
              <View style={styles.senderLine}>
                <Text font="bold" numberOfLines={2} style={styles.senderName}>
                  {getSenderLabel(header)}
                </Text>
                <HeaderMarks isOwn={header.isOwn} isFavourite={false} />
              </View>
              <Text variant="metadata" color="muted">
                {joinDetails(formatDateTime(header.date), header.groupName)}
              </Text>
            </View>
          </View>
        </Card>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14, paddingHorizontal: GUTTER },
  senderRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  senderLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  senderName: { flexShrink: 1 },
});
