import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ArticleHeader } from '../../database/headers';
import { Card, Divider } from '../../ui/Card';
import { formatListDate, joinDetails } from '../../ui/format';
import { RowButton } from '../../ui/RowButton';
import { SwipeRow } from '../../ui/SwipeRow';
import { CONTROL_MAX_SCALE, Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { CARD_GAP, GUTTER, MIN_TOUCH_SIZE } from '../../ui/tokens';
import { UNAVAILABLE_LABEL, useIsUnavailable } from '../download/useIsUnavailable';
import { describeHeader, getSenderLabel, getSubjectLabel } from '../headers/headerLabels';
import { HeaderMarks, UnreadDot } from '../headers/HeaderMarks';
import { SenderAvatar } from '../headers/SenderAvatar';
import { IndentGuides, MAX_INDENT_LEVEL } from './IndentGuides';
import { useReplyActions, type RowHandlers } from './rowActions';

interface ReplyRowProps extends RowHandlers {
  header: ArticleHeader;
  hasNewSubject: boolean;
  hasFilteredParent: boolean;
  isLast: boolean;
}

export const ReplyRow = memo(function ReplyRow({
  header,
  hasNewSubject,
  hasFilteredParent,
  isLast,
  onOpen,
  onOpenMenu,
  onToggle,
  onSwipe,
}: ReplyRowProps) {
  const { id, rootId, depth, isRead } = header;
  const { isLargeText } = useTheme();
  const menuActions = useReplyActions(header);
  const isUnavailable = useIsUnavailable(header);
  const handleSwipe = useCallback(() => onSwipe(rootId), [onSwipe, rootId]);
  const date = (
    <Text variant="metadata" color="muted" style={styles.date}>
      {formatListDate(header.date)}
    </Text>
  );
  return (
    <Card hasTopEdge={false} hasBottomEdge={isLast} style={isLast && styles.lastCard}>
      <Divider />
      <SwipeRow testId={`swipe-row-${id}`} icon={CaretUpIcon} onSwipe={handleSwipe}>
        <RowButton
          label={joinDetails(
            describeHeader(header),
            `level ${depth}`,
            isUnavailable && UNAVAILABLE_LABEL,
          )}
          actions={[{ label: 'Collapse thread', onPress: () => onToggle(rootId) }, ...menuActions]}
          onPress={() => onOpen(id)}
          onLongPress={() => onOpenMenu(id)}
          style={styles.row}
        >
          <IndentGuides depth={depth} />
          <SenderAvatar sender={header} size={22} />
          <View style={styles.texts}>
            <View style={styles.senderLine}>
              <Text
                font={isRead ? 'regular' : 'bold'}
                color={isRead ? 'muted' : 'text'}
                numberOfLines={1}
                style={styles.senderName}
              >
                {getSenderLabel(header)}
              </Text>
              {depth > MAX_INDENT_LEVEL && (
                <Text
                  variant="badge"
                  color="muted"
                  maxScale={CONTROL_MAX_SCALE}
                >{`+${depth - MAX_INDENT_LEVEL}`}</Text>
              )}
              <HeaderMarks
                isOwn={header.isOwn}
                isFavourite={header.isFavourite}
                isUnavailable={isUnavailable}
              />
            </View>
            {isLargeText && date}
            {hasNewSubject && (
              <Text
                variant="metadata"
                color={isRead ? 'muted' : 'text'}
                numberOfLines={2}
                style={styles.subject}
              >
                {getSubjectLabel(header)}
              </Text>
            )}
            {hasFilteredParent && (
              <Text variant="badge" font="regular" color="muted">
                Reply to a muted message
              </Text>
            )}
          </View>
          {!isLargeText && date}
          <UnreadDot isRead={isRead} />
        </RowButton>
      </SwipeRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  lastCard: { marginBottom: CARD_GAP },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: GUTTER,
    paddingRight: 14,
  },
  texts: { flex: 1, paddingVertical: 8, paddingHorizontal: 8 },
  senderLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  senderName: { flexShrink: 1 },
  subject: { textAlign: 'left' },
  date: { marginRight: 8 },
});
