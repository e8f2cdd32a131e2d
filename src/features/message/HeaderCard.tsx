import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { ArticleHeader } from '../../database/headers';
import { Card } from '../../ui/Card';
import { formatDateTime, joinDetails } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { RowButton } from '../../ui/RowButton';
import { Text } from '../../ui/Text';
import { GUTTER, MIN_TOUCH_SIZE, radii } from '../../ui/tokens';
import { useSwipeGesture, type SwipeDirection } from '../../ui/useSwipeGesture';
import { useArticleContent } from '../article/useArticleContent';
import { getDirectionStyle } from '../articleBody/getDirectionStyle';
import { useRunAction } from '../errors/useRunAction';
import { getSenderLabel, getSubjectLabel } from '../headers/headerLabels';
import { HeaderMarks } from '../headers/HeaderMarks';
import { SenderAvatar } from '../headers/SenderAvatar';
import { dismissHint } from '../hints/hintActions';
import { HeaderDetails, MAX_HEADER_SCALE } from './HeaderDetails';
import { listHeaderDetails } from './listHeaderDetails';
import { useGetParentQuery } from './messageApi';
import { ParentChip } from './ParentChip';
import type { MessageNavigation } from './useMessageNavigation';

interface SenderButtonProps {
  header: ArticleHeader;
  isExpanded: boolean;
  onPress(): void;
  onMove: MessageNavigation['showAdjacentMessage'];
}

function SenderButton({ header, isExpanded, onPress, onMove }: SenderButtonProps) {
  const senderLabel = getSenderLabel(header);
  const metadata = joinDetails(formatDateTime(header.date), header.groupName);
  const maxLineCount = isExpanded ? undefined : 1;
  return (
    <RowButton
      label={joinDetails(isExpanded ? 'Hide details' : 'Show details', senderLabel, metadata)}
      actions={[
        { label: 'Next message', onPress: () => onMove('next') },
        { label: 'Previous message', onPress: () => onMove('previous') },
      ]}
      onPress={onPress}
      style={styles.sender}
    >
      <SenderAvatar sender={header} size={40} />
      <View style={styles.texts}>
        <View style={styles.senderLine}>
          <Text
            font="bold"
            maxScale={MAX_HEADER_SCALE}
            numberOfLines={maxLineCount}
            style={styles.senderName}
          >
            {senderLabel}
          </Text>
          <HeaderMarks isOwn={header.isOwn} isFavourite={false} />
          <View>
            <Icon icon={isExpanded ? CaretUpIcon : CaretDownIcon} size={12} color="muted" />
          </View>
        </View>
        <Text
          variant="metadata"
          color="muted"
          maxScale={MAX_HEADER_SCALE}
          numberOfLines={maxLineCount}
        >
          {metadata}
        </Text>
      </View>
    </RowButton>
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
  const runAction = useRunAction();
  const { content } = useArticleContent(header);
  const { currentData: parent } = useGetParentQuery(header.id);
  const [isExpanded, setIsExpanded] = useState(false);

  function onSwipe(direction: SwipeDirection) {
    void runAction(dismissHint('headerCard'));
    void showAdjacentMessage(direction === 'left' ? 'next' : 'previous');
  }

  const { gesture, swipeStyle } = useSwipeGesture({ testId: 'swipe-header-card', onSwipe });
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
            numberOfLines={isExpanded ? undefined : 3}
            maxScale={MAX_HEADER_SCALE}
            style={getDirectionStyle(subject)}
          >
            {getSubjectLabel({ subject })}
          </Text>
          <View style={styles.senderRow}>
            <SenderButton
              header={{ ...header, fromName }}
              isExpanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
              onMove={showAdjacentMessage}
            />
            {parent && <ParentChip parent={parent} onOpen={showParent} />}
          </View>
          <HeaderDetails details={isExpanded ? expandedDetails : details} isExpanded={isExpanded} />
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
  senderName: { flexShrink: 1, minWidth: 0 },
});
