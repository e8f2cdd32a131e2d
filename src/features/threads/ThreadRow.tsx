import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { ChatsIcon } from 'phosphor-react-native/src/icons/Chats';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Thread } from '../../database/threads';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { CountBadge } from '../../ui/CountBadge';
import { formatCount, formatNumber, joinDetails } from '../../ui/format';
import { RowButton } from '../../ui/RowButton';
import { SwipeRow } from '../../ui/SwipeRow';
import { CARD_GAP, radii } from '../../ui/tokens';
import { UNAVAILABLE_LABEL, useIsUnavailable } from '../download/useIsUnavailable';
import { describeHeader } from '../headers/headerLabels';
import { HeaderSummary } from './HeaderSummary';
import { useThreadActions, type RowHandlers } from './rowActions';

// The toggle's width is that of its icons and padding, plus its count at the largest text size.
const TOGGLE_BASE_WIDTH = 54;
const TOGGLE_CHARACTER_WIDTH = 10;

interface ThreadRowProps extends RowHandlers {
  thread: Thread;
  isExpanded: boolean;
  showsGroupName: boolean;
}

export const ThreadRow = memo(function ThreadRow({
  thread,
  isExpanded,
  showsGroupName,
  onOpen,
  onOpenMenu,
  onToggle,
  onSwipe,
}: ThreadRowProps) {
  const { header, rootId, replyCount, unreadCount } = thread;
  const menuActions = useThreadActions(thread);
  const isUnavailable = useIsUnavailable(header);
  const handleSwipe = useCallback(() => onSwipe(rootId), [onSwipe, rootId]);
  const hasReplies = replyCount > 0;
  const countLabel = formatNumber(replyCount);
  const toggleWidth = TOGGLE_BASE_WIDTH + countLabel.length * TOGGLE_CHARACTER_WIDTH;
  const toggleIcon = isExpanded ? CaretUpIcon : CaretDownIcon;
  const toggleAction = {
    label: isExpanded ? 'Collapse thread' : 'Expand thread',
    onPress: () => onToggle(rootId),
  };
  return (
    <Card hasBottomEdge={!isExpanded} style={!isExpanded && styles.collapsedCard}>
      <SwipeRow
        testId={`swipe-row-${header.id}`}
        icon={toggleIcon}
        isEnabled={hasReplies}
        onSwipe={handleSwipe}
      >
        <RowButton
          label={joinDetails(
            describeHeader(header),
            hasReplies && unreadCount > 0 && `${unreadCount} new in thread`,
            thread.isWatched && 'watched',
            showsGroupName && header.groupName,
            isUnavailable && UNAVAILABLE_LABEL,
          )}
          actions={hasReplies ? [toggleAction, ...menuActions] : menuActions}
          onPress={() => onOpen(header.id)}
          onLongPress={() => onOpenMenu(header.id)}
        >
          <HeaderSummary
            header={header}
            isUnread={unreadCount > 0}
            isFavourite={thread.hasFavourite}
            isUnavailable={isUnavailable}
            isWatched={thread.isWatched}
            showsGroupName={showsGroupName}
            badge={<CountBadge count={unreadCount} />}
          >
            {hasReplies && <View style={{ width: toggleWidth }} />}
          </HeaderSummary>
        </RowButton>
        {hasReplies && (
          <RowButton
            label={`${toggleAction.label}, ${formatCount(replyCount, 'reply', 'replies')}`}
            onPress={toggleAction.onPress}
            style={styles.toggle}
          >
            <Chip
              label={countLabel}
              tone={isExpanded ? 'violet' : 'muted'}
              icon={ChatsIcon}
              iconWeight="fill"
              trailingIcon={toggleIcon}
            />
          </RowButton>
        )}
      </SwipeRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  collapsedCard: { marginBottom: CARD_GAP },
  // The toggle lies over the row's button, because a screen reader cannot reach a nested button.
  toggle: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: radii.card,
  },
});
