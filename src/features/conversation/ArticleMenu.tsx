import { ArrowBendUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowBendUpLeft';
import { ArticleIcon } from 'phosphor-react-native/src/icons/Article';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ArticleHeader } from '../../database/headers';
import { formatDateTime } from '../../ui/format';
import { SheetMenu } from '../../ui/SheetMenu';
import { useRunAction } from '../errors/useRunAction';
import { changeReadState, toggleFavourite } from '../headers/headerActions';
import { getSenderLabel } from '../headers/headerLabels';
import { useKillFileMenuItems } from '../killFile/useKillFileMenuItems';
import { useGetServerQuery } from '../servers/serversApi';
import { openCompose, openMessage } from '../shell/routes';

export function ArticleMenu({ header, onClose }: { header: ArticleHeader; onClose(): void }) {
  const runAction = useRunAction();
  const killFileItems = useKillFileMenuItems(header, ['sender']);
  const { data: server } = useGetServerQuery(header.serverId);
  const { id, isRead, isFavourite } = header;
  if (!server) return null;
  return (
    <SheetMenu
      title={getSenderLabel(header)}
      subtitle={
        server.isPostingAllowed ? formatDateTime(header.date) : 'Server does not allow posting'
      }
      onClose={onClose}
      items={[
        server.isPostingAllowed && {
          label: 'Reply',
          icon: ArrowBendUpLeftIcon,
          onPress: () => openCompose({ parentHeaderId: id }),
        },
        {
          label: isFavourite ? 'Remove favourite' : 'Add favourite',
          icon: StarIcon,
          onPress: () => runAction(toggleFavourite(header)),
        },
        {
          label: isRead ? 'Mark unread' : 'Mark read',
          icon: EnvelopeSimpleIcon,
          onPress: () => runAction(changeReadState({ kind: 'header', id }, !isRead)),
        },
        {
          label: 'Open message',
          icon: ArticleIcon,
          onPress: () => openMessage(id),
        },
        ...killFileItems,
      ]}
    />
  );
}
