import type { ArticleHeader } from '../../database/headers';
import type { Thread } from '../../database/threads';
import { formatCount, joinDetails } from '../../ui/format';
import { SheetMenu } from '../../ui/SheetMenu';
import { describeUnreadCount, getSenderLabel, getSubjectLabel } from '../headers/headerLabels';
import { useReplyActions, useThreadActions } from './rowActions';

export function ThreadMenu({ thread, onClose }: { thread: Thread; onClose(): void }) {
  const { header, replyCount, unreadCount } = thread;
  const actions = useThreadActions(thread);
  return (
    <SheetMenu
      title={getSubjectLabel(header)}
      subtitle={joinDetails(
        getSenderLabel(header),
        replyCount > 0 && formatCount(replyCount, 'reply', 'replies'),
        describeUnreadCount(unreadCount),
      )}
      items={actions}
      onClose={onClose}
    />
  );
}

export function ReplyMenu({ header, onClose }: { header: ArticleHeader; onClose(): void }) {
  const actions = useReplyActions(header);
  return (
    <SheetMenu
      title={getSenderLabel(header)}
      subtitle={getSubjectLabel(header)}
      items={actions}
      onClose={onClose}
    />
  );
}
