import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { TrayIcon } from 'phosphor-react-native/src/icons/Tray';
import { useState } from 'react';
import type { InboxListKind } from '../../database/inbox';
import { useAppSelector } from '../../store/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, Toolbar } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useRunAction } from '../errors/useRunAction';
import { RefreshButton } from '../refresh/RefreshButton';
import { refreshAllServers } from '../servers/serverActions';
import { openMessage } from '../shell/routes';
import { ThreadedList } from '../threads/ThreadedList';
import { InboxList } from './InboxList';
import { InboxRefreshAlert } from './InboxRefreshAlert';

const SECTION_OPTIONS = [
  { value: 'replies', label: 'Replies' },
  { value: 'watched', label: 'Watched' },
  { value: 'favourites', label: 'Favourites' },
  { value: 'sent', label: 'Sent' },
] as const;

const EMPTY_STATES = {
  replies: {
    icon: TrayIcon,
    title: 'No replies yet',
    message: 'When someone answers one of your messages, on any server, it appears here.',
  },
  watched: {
    icon: EyeIcon,
    title: 'No watched threads',
    message: 'Press and hold a thread, then choose Watch to follow it here.',
  },
  favourites: {
    icon: StarIcon,
    tone: 'amber',
    title: 'No favourites',
    message: 'Tap the star on a message in any group to keep it here.',
  },
  sent: {
    icon: PaperPlaneTiltIcon,
    title: 'Nothing sent yet',
    message: 'Open a group to start a topic or reply. What you send appears here.',
  },
} as const;

export function InboxScreen() {
  const runAction = useRunAction();
  const [section, setSection] = useState<InboxListKind | 'watched'>('replies');
  const isRefreshing = useAppSelector(
    ({ refresh }) => refresh.refreshingSubscriptionIds.length > 0,
  );
  const requestRefresh = () => runAction(refreshAllServers());
  const listProps = {
    emptyState: <EmptyState {...EMPTY_STATES[section]} />,
    onRefresh: requestRefresh,
  };

  return (
    <Screen>
      <ScreenHeader variant="tab" title="Inbox">
        <RefreshButton refresh={{ isRefreshing, requestRefresh }} />
      </ScreenHeader>
      <Toolbar>
        <SegmentedControl
          label="Inbox sections"
          options={SECTION_OPTIONS}
          value={section}
          onChange={setSection}
        />
        <InboxRefreshAlert onRetry={requestRefresh} />
      </Toolbar>
      {section === 'watched' ? (
        <ThreadedList scope={{ kind: 'watched' }} onOpen={openMessage} {...listProps} />
      ) : (
        <InboxList key={section} kind={section} {...listProps} />
      )}
    </Screen>
  );
}
