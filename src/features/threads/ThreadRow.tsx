import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { ChatsIcon } from 'phosphor-react-native/src/icons/Chats';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Thread } from '../../database/threads';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { CountBadge } from '../../ui/CountBadge';
import { formatCount, formatNumber, joinDetails } from '../../ui/format';
import { RowButton } from '../../ui/RowButton';
import { SwipeRow } from '../../ui/SwipeRow';
import { CARD_GAP } from '../../ui/tokens';
import { describeHeader } from '../headers/headerLabels';
import { HeaderSummary } from './HeaderSummary';
import { useThreadActions } from './rowActions';

interface ThreadRowProps {
  thread: Thread;
  isExpanded: boolean;
  showsGroupName: boolean;
  onOpen(headerId: number): void;
  onOpenMenu(headerId: number): void;
  onToggle(rootId: number): void;
}

export const ThreadRow = memo(function ThreadRow({
  thread,
  isExpanded,
  showsGroupName,
  onOpen,
  onOpenMenu,
  onToggle,
}: ThreadRowProps) {
  const { header, rootId, replyCount, unreadCount } = thread;
  const menuActions = useThreadActions(thread);
  const hasReplies = replyCount > 0;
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
        onSwipe={toggleAction.onPress}
      >
        <RowButton
          label={joinDetails(
            describeHeader(header),
            hasReplies && unreadCount > 0 && `${unreadCount} new in thread`,
            thread.isWatched && 'watched',
            showsGroupName && header.groupName,
          )}
          actions={hasReplies ? [toggleAction, ...menuActions] : menuActions}
          onPress={() => onOpen(header.id)}
          onLongPress={() => onOpenMenu(header.id)}
        >
          <HeaderSummary
            header={header}
            isUnread={unreadCount > 0}
            isFavourite={thread.hasFavourite}
            isWatched={thread.isWatched}
            showsGroupName={showsGroupName}
            badge={<CountBadge count={unreadCount} />}
          >
            {hasReplies && <View style={styles.toggleSpace} />}
          </HeaderSummary>
        </RowButton>
        {hasReplies && (
          <RowButton
            label={`${toggleAction.label}, ${formatCount(replyCount, 'reply', 'replies')}`}
            onPress={toggleAction.onPress}
            style={styles.toggle}
          >
            <Chip
              label={formatNumber(replyCount)}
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
  toggle: { position: 'absolute', right: 0, bottom: 0, paddingVertical: 10, paddingHorizontal: 14 },
  toggleSpace: { width: 76 },
});
