import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import type { Subscription } from '../../database/subscriptions';
import { SheetMenu } from '../../ui/SheetMenu';
import { useDownload } from '../download/useDownload';
import { describeUnreadCount } from '../headers/headerLabels';
import { useMarkRead } from '../headers/useMarkRead';
import { useUnsubscribe } from './useUnsubscribe';

interface GroupMenuProps {
  subscription: Subscription;
  onChooseCharset(): void;
  onClose(): void;
}

export function GroupMenu({ subscription, onChooseCharset, onClose }: GroupMenuProps) {
  const markRead = useMarkRead();
  const requestDownload = useDownload(subscription.serverId);
  const requestUnsubscribe = useUnsubscribe();
  return (
    <SheetMenu
      title={subscription.name}
      subtitle={describeUnreadCount(subscription.unreadCount)}
      onClose={onClose}
      items={[
        {
          label: 'Mark group read',
          icon: ChecksIcon,
          onPress: () => markRead({ kind: 'group', id: subscription.id }),
        },
        {
          label: 'Download for offline',
          icon: DownloadSimpleIcon,
          onPress: () => requestDownload([subscription.id]),
        },
        { label: 'Character set', icon: TranslateIcon, onPress: onChooseCharset },
        {
          label: 'Unsubscribe',
          icon: MinusCircleIcon,
          isDestructive: true,
          onPress: () => requestUnsubscribe(subscription),
        },
      ]}
    />
  );
}
