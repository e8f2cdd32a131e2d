import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { DotsThreeVerticalIcon } from 'phosphor-react-native/src/icons/DotsThreeVertical';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { useState } from 'react';
import type { ArticleHeader } from '../../database/headers';
import { formatCount, joinDetails } from '../../ui/format';
import { IconButton } from '../../ui/IconButton';
import { navigateBack } from '../../ui/navigateBack';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SheetMenu } from '../../ui/SheetMenu';
import { useRunAction } from '../errors/useRunAction';
import { changeReadState, toggleWatched } from '../headers/headerActions';
import { describeUnreadCount, getSubjectLabel } from '../headers/headerLabels';
import { useMarkRead } from '../headers/useMarkRead';
import { useKillFileMenuItems } from '../killFile/useKillFileMenuItems';
import { useGetIsWatchedQuery } from './conversationApi';

interface ConversationHeaderProps {
  rootHeader: ArticleHeader;
  /** The thread's unfiltered headers. */
  headers: ArticleHeader[];
}

export function ConversationHeader({ rootHeader, headers }: ConversationHeaderProps) {
  const runAction = useRunAction();
  const markRead = useMarkRead();
  const killFileItems = useKillFileMenuItems(rootHeader, ['thread']);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { data: isWatched = false } = useGetIsWatchedQuery(rootHeader.id);
  const unreadCount = headers.filter(({ isRead }) => !isRead).length;
  const summary = joinDetails(
    formatCount(headers.length, 'message'),
    describeUnreadCount(unreadCount),
  );
  const target = { kind: 'thread', id: rootHeader.id } as const;

  // Staying on the screen would mark the articles read again.
  function markUnreadAndLeave() {
    navigateBack();
    void runAction(changeReadState(target, false));
  }

  return (
    <>
      <ScreenHeader
        title={getSubjectLabel(rootHeader)}
        subtitle={headers.length > 0 ? summary : 'Muted'}
      >
        <IconButton
          label={isWatched ? 'Stop watching' : 'Watch'}
          icon={EyeIcon}
          color={isWatched ? 'violet' : 'text'}
          weight={isWatched ? 'fill' : 'bold'}
          onPress={() => runAction(toggleWatched(rootHeader.id, isWatched))}
        />
        <IconButton
          label="Conversation options"
          icon={DotsThreeVerticalIcon}
          onPress={() => setIsMenuOpen(true)}
        />
      </ScreenHeader>
      {isMenuOpen && (
        <SheetMenu
          title={getSubjectLabel(rootHeader)}
          onClose={() => setIsMenuOpen(false)}
          items={[
            { label: 'Mark thread read', icon: ChecksIcon, onPress: () => markRead(target) },
            { label: 'Mark thread unread', icon: EnvelopeSimpleIcon, onPress: markUnreadAndLeave },
            ...killFileItems,
          ]}
        />
      )}
    </>
  );
}
