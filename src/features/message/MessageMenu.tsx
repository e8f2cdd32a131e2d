import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CodeIcon } from 'phosphor-react-native/src/icons/Code';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { ShuffleIcon } from 'phosphor-react-native/src/icons/Shuffle';
import { TextAlignLeftIcon } from 'phosphor-react-native/src/icons/TextAlignLeft';
import { useAdapters } from '../../adapters/AdaptersContext';
import type { ArticleHeader } from '../../database/headers';
import { SheetMenu, type MenuItem } from '../../ui/SheetMenu';
import { showToast } from '../../ui/Toast';
import { useReplyMenuItems } from '../compose/useReplyMenuItems';
import { useRunAction } from '../errors/useRunAction';
import { changeReadState } from '../headers/headerActions';
import { getSenderLabel, getSubjectLabel } from '../headers/headerLabels';
import { useKillFileMenuItems } from '../killFile/useKillFileMenuItems';
import { openConversation } from '../shell/routes';
import { formatSharedText } from './formatSharedText';
import { useShownText } from './useShownText';
import type { ViewOptions } from './viewOptions';

interface MessageMenuProps {
  header: ArticleHeader;
  options: ViewOptions;
  onChangeOptions(changes: Partial<ViewOptions>): void;
  onClose(): void;
}

export function MessageMenu({ header, options, onChangeOptions, onClose }: MessageMenuProps) {
  const { layout, isRot13 } = options;
  const { sharing } = useAdapters();
  const runAction = useRunAction();
  const replyItems = useReplyMenuItems(header);
  const killFileItems = useKillFileMenuItems(header, ['sender', 'thread']);
  const { text, error } = useShownText(header, options);
  // A body that cannot be decoded still has a source to view.
  const hasBody = text !== null || error !== undefined;

  function toggleReadState() {
    return runAction(async (dispatch) => {
      await dispatch(changeReadState({ kind: 'header', id: header.id }, !header.isRead));
      showToast({ title: header.isRead ? 'Marked unread' : 'Marked read' });
    });
  }

  function copyText(copiedText: string) {
    return runAction(async () => {
      await sharing.copyText(copiedText);
      showToast({ title: 'Copied' });
    });
  }

  function toggleLayout(newLayout: ViewOptions['layout']) {
    onChangeOptions({ layout: layout === newLayout ? 'formatted' : newLayout });
  }

  const viewItems: MenuItem[] = [
    {
      label: layout === 'original' ? 'Normal layout' : 'Original layout',
      icon: TextAlignLeftIcon,
      onPress: () => toggleLayout('original'),
    },
    {
      label: layout === 'source' ? 'Hide source' : 'View source',
      icon: CodeIcon,
      onPress: () => toggleLayout('source'),
    },
    {
      label: isRot13 ? 'Undo ROT13' : 'ROT13',
      icon: ShuffleIcon,
      onPress: () => onChangeOptions({ isRot13: !isRot13 }),
    },
  ];
  return (
    <SheetMenu
      title={getSubjectLabel(header)}
      subtitle={getSenderLabel(header)}
      onClose={onClose}
      items={[
        {
          label: 'Read as conversation',
          icon: ChatsCircleIcon,
          onPress: () => openConversation(header.id),
        },
        {
          label: header.isRead ? 'Mark unread' : 'Mark read',
          icon: header.isRead ? EnvelopeSimpleIcon : CheckIcon,
          onPress: toggleReadState,
        },
        ...(hasBody ? viewItems : []),
        text !== null && { label: 'Copy', icon: CopyIcon, onPress: () => copyText(text) },
        text !== null && {
          label: 'Share',
          icon: ExportIcon,
          onPress: () => runAction(() => sharing.shareText(formatSharedText(header, text))),
        },
        ...killFileItems,
        ...replyItems,
      ]}
    />
  );
}
