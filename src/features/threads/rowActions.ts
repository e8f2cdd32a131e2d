import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import type { ReadTarget } from '../../database/headerFlags';
import type { ArticleHeader } from '../../database/headers';
import type { Thread } from '../../database/threads';
import type { MenuItem } from '../../ui/SheetMenu';
import { useRunAction } from '../errors/useRunAction';
import { changeReadState, toggleWatched } from '../headers/headerActions';
import { useMarkRead } from '../headers/useMarkRead';
import { useKillFileMenuItems } from '../killFile/useKillFileMenuItems';
import { openConversation } from '../shell/routes';

/** Each handler must keep its identity between renders, or every row re-renders. */
export interface RowHandlers {
  onOpen(headerId: number): void;
  onOpenMenu(headerId: number): void;
  onToggle(rootId: number): void;
  onSwipe(rootId: number): void;
}

function createConversationAction(headerId: number): MenuItem {
  return {
    label: 'Read as conversation',
    icon: ChatsCircleIcon,
    onPress: () => openConversation(headerId),
  };
}

function useReadStateAction(target: ReadTarget, isRead: boolean): MenuItem {
  const runAction = useRunAction();
  const markRead = useMarkRead();
  if (!isRead) return { label: 'Mark read', icon: ChecksIcon, onPress: () => markRead(target) };
  return {
    label: 'Mark unread',
    icon: EnvelopeSimpleIcon,
    onPress: () => runAction(changeReadState(target, false)),
  };
}

/** The items of a thread row's long-press menu, which are also its accessibility actions. */
export function useThreadActions({ header, rootId, unreadCount, isWatched }: Thread): MenuItem[] {
  const runAction = useRunAction();
  const readStateAction = useReadStateAction({ kind: 'thread', id: rootId }, unreadCount === 0);
  const killFileActions = useKillFileMenuItems(header, ['thread', 'sender', 'subject']);
  const watchAction = {
    label: isWatched ? 'Stop watching' : 'Watch',
    icon: isWatched ? EyeSlashIcon : EyeIcon,
    onPress: () => runAction(toggleWatched(rootId, isWatched)),
  };
  return [createConversationAction(header.id), watchAction, readStateAction, ...killFileActions];
}

/** Like useThreadActions, for a reply row. */
export function useReplyActions(header: ArticleHeader): MenuItem[] {
  const readStateAction = useReadStateAction({ kind: 'header', id: header.id }, header.isRead);
  const killFileActions = useKillFileMenuItems(header, ['sender']);
  return [createConversationAction(header.id), readStateAction, ...killFileActions];
}
