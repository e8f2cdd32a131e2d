import { useIsFocused } from 'expo-router';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ArticleHeader } from '../../database/headers';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { BottomBarHeightContext, Toolbar } from '../../ui/Screen';
import { GUTTER, radii } from '../../ui/tokens';
import { FailureAlert } from '../errors/FailureAlert';
import { ConversationRow } from './ConversationRow';
import { ArticleMenu } from './ArticleMenu';
import { useReadTracking } from './useReadTracking';
import { useScrollTarget } from './useScrollTarget';
import { getInitialIndex, useThreadBodies, type ThreadKey } from './useThreadBodies';

const NEXT_UNREAD_CLEARANCE = 56;
/** An article is viewable when it is wholly visible or fills this much of the list. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 30, minimumViewTime: 0 };

/** Searches after the viewable rows, then before them. Returns -1 when there is none. */
function findNextUnreadIndex(headers: ArticleHeader[], viewableIndices: number[]): number {
  const firstViewableIndex = viewableIndices[0] ?? 0;
  const lastViewableIndex = viewableIndices.at(-1) ?? headers.length;
  const nextIndex = headers.findIndex(({ isRead }, index) => !isRead && index > lastViewableIndex);
  if (nextIndex !== -1) return nextIndex;
  return headers.findIndex(({ isRead }, index) => !isRead && index < firstViewableIndex);
}

interface ConversationListProps {
  thread: ThreadKey;
  /** The articles to show, in display order. */
  headers: ArticleHeader[];
  /** Every header of the thread, including the filtered ones. */
  threadHeaders: ArticleHeader[];
}

export function ConversationList({ thread, headers, threadHeaders }: ConversationListProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [initialIndex] = useState(() => getInitialIndex(headers));
  const [viewableIndices, setViewableIndices] = useState<number[]>([]);
  const [menuHeaderId, setMenuHeaderId] = useState<number | null>(null);
  const { failure, articleErrors, retryFetch } = useThreadBodies(thread, headers.length);
  const { listRef, scrollToTarget, realignTarget, clearTarget } = useScrollTarget(initialIndex);
  const { markedIds, markSeen } = useReadTracking();
  const headersById = useMemo(
    () => new Map<number | null, ArticleHeader>(threadHeaders.map((header) => [header.id, header])),
    [threadHeaders],
  );
  const handleSeen = useCallback(
    (header: ArticleHeader) => {
      clearTarget();
      markSeen(header);
    },
    [clearTarget, markSeen],
  );
  const nextUnreadIndex = findNextUnreadIndex(headers, viewableIndices);
  const menuHeader = headersById.get(menuHeaderId);

  return (
    <>
      {failure && (
        <Toolbar>
          <FailureAlert failure={failure} serverId={thread.serverId} onRetry={retryFetch} />
        </Toolbar>
      )}
      <BottomBarHeightContext value={NEXT_UNREAD_CLEARANCE}>
        <List
          ref={listRef}
          testID="conversation-list"
          data={headers}
          keyExtractor={({ id }) => String(id)}
          initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
          // A body that loads above the viewport must not move the text being read.
          maintainVisibleContentPosition={{ disabled: false }}
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={({ viewableItems }) =>
            setViewableIndices(viewableItems.flatMap(({ index }) => index ?? []))
          }
          onContentSizeChange={realignTarget}
          onTouchStart={clearTarget}
          renderItem={({ item: header, index }) => (
            <ConversationRow
              header={header}
              parentHeader={headersById.get(header.parentId)}
              isNew={!header.isRead || markedIds.has(header.id)}
              isViewable={isFocused && viewableIndices.includes(index)}
              articleError={articleErrors?.get(header.messageId)}
              hasFetchFailed={failure !== undefined}
              onSeen={handleSeen}
              onOpenMenu={setMenuHeaderId}
              onRetry={retryFetch}
            />
          )}
        />
      </BottomBarHeightContext>
      {nextUnreadIndex !== -1 && (
        <View style={[styles.nextUnread, { bottom: insets.bottom + 12 }]}>
          <Button
            label="Next unread"
            icon={nextUnreadIndex < (viewableIndices[0] ?? 0) ? ArrowUpIcon : ArrowDownIcon}
            size="large"
            onPress={() => scrollToTarget(nextUnreadIndex)}
          />
        </View>
      )}
      {menuHeader && <ArticleMenu header={menuHeader} onClose={() => setMenuHeaderId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  nextUnread: {
    position: 'absolute',
    right: GUTTER,
    borderRadius: radii.pill,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.22)',
  },
});
