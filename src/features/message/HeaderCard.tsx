import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { ArticleHeader } from '../../database/headers';
import { Card, Divider } from '../../ui/Card';
import { formatDateTime, joinDetails } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { RowButton } from '../../ui/RowButton';
import { Text } from '../../ui/Text';
import { GUTTER, MIN_TOUCH_SIZE, radii } from '../../ui/tokens';
import { useSwipeGesture } from '../../ui/useSwipeGesture';
import { useArticleContent } from '../article/useArticleContent';
import { getSenderLabel, getSubjectLabel } from '../headers/headerLabels';
import { HeaderMarks } from '../headers/HeaderMarks';
import { SenderAvatar } from '../headers/SenderAvatar';
import { listHeaderDetails, type HeaderDetail } from './listHeaderDetails';
import { useGetParentQuery } from './messageApi';
import { ParentChip } from './ParentChip';
import type { MessageNavigation } from './useMessageNavigation';

const SWIPE_ACTIONS = [
  { name: 'next', label: 'Next message' },
  { name: 'previous', label: 'Previous message' },
];

interface SenderButtonProps {
  header: ArticleHeader;
  isExpanded: boolean;
  onPress(): void;
}

function SenderButton({ header, isExpanded, onPress }: SenderButtonProps) {
  const senderLabel = getSenderLabel(header);
  const metadata = joinDetails(formatDateTime(header.date), header.groupName);
  return (
    <RowButton
      label={joinDetails(isExpanded ? 'Hide details' : 'Show details', senderLabel, metadata)}
      onPress={onPress}
      style={styles.sender}
    >
      <SenderAvatar sender={header} size={40} />
      <View style={styles.texts}>
        <View style={styles.senderLine}>
          <Text font="bold" numberOfLines={2} style={styles.shrinkingText}>
            {senderLabel}
          </Text>
          <HeaderMarks isOwn={header.isOwn} isFavourite={false} />
          <Icon icon={isExpanded ? CaretUpIcon : CaretDownIcon} size={12} color="muted" />
        </View>
        <Text variant="metadata" color="muted" numberOfLines={isExpanded ? undefined : 2}>
          {metadata}
        </Text>
      </View>
    </RowButton>
  );
}

function DetailRows({ details, isExpanded }: { details: HeaderDetail[]; isExpanded: boolean }) {
  if (details.length === 0) return null;
  return (
    <>
      <Divider />
      <View style={styles.details}>
        {details.map(({ label, value }) => (
          <View key={label} style={styles.detail}>
            <Text variant="metadata" color="muted" style={styles.detailLabel}>
              {label}
            </Text>
            <Text
              variant="metadata"
              selectable={isExpanded}
              numberOfLines={isExpanded ? undefined : 2}
              style={styles.shrinkingText}
            >
              {value}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

export function HeaderCard({
  header,
  navigation,
}: {
  header: ArticleHeader;
  navigation: MessageNavigation;
}) {
  const { showAdjacentMessage, showParent } = navigation;
  const { content } = useArticleContent(header);
  const { currentData: parent } = useGetParentQuery(header.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const { gesture, swipeStyle } = useSwipeGesture({
    testId: 'swipe-header-card',
    onSwipe: (direction) => showAdjacentMessage(direction === 'left' ? 'next' : 'previous'),
  });
  // The overview is decoded in the group's charset; the body adds the article's own label.
  const { subject, fromName } = content ?? header;
  const details = content ? listHeaderDetails(header, content) : [];
  const expandedDetails = [
    { label: 'From', value: header.fromAddress || 'No address' },
    ...details,
    { label: 'Message ID', value: header.messageId },
  ];
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View testID="header-card" style={swipeStyle}>
        <Card style={styles.card}>
          <Text
            role="heading"
            variant="heading"
            numberOfLines={isExpanded ? undefined : 5}
            accessibilityActions={SWIPE_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              showAdjacentMessage(nativeEvent.actionName === 'next' ? 'next' : 'previous')
            }
          >
            {getSubjectLabel({ subject })}
          </Text>
          <View style={styles.senderRow}>
            <SenderButton
              header={{ ...header, fromName }}
              isExpanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
            />
            {parent && <ParentChip parent={parent} onOpen={showParent} />}
          </View>
          <DetailRows details={isExpanded ? expandedDetails : details} isExpanded={isExpanded} />
        </Card>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 14, paddingBottom: 12, paddingHorizontal: GUTTER },
  senderRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  sender: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.field,
  },
  texts: { flex: 1 },
  senderLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinkingText: { flexShrink: 1 },
  details: { gap: 4, paddingTop: 2 },
  detail: { flexDirection: 'row', gap: 8 },
  detailLabel: { minWidth: 84 },
});
