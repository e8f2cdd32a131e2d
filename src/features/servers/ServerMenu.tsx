import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { Server } from '../../database/servers';
import { navigateBack } from '../../ui/ScreenHeader';
import { SheetMenu } from '../../ui/SheetMenu';
import { openServerForm } from '../shell/routes';
import { useDeleteServer } from './useDeleteServer';

export function ServerMenu({ server, onClose }: { server: Server; onClose(): void }) {
  const confirmServerDeletion = useDeleteServer();
  return (
    <SheetMenu
      title={server.name}
      subtitle={`${server.host}:${server.port}`}
      onClose={onClose}
      items={[
        { label: 'Edit', icon: PencilSimpleIcon, onPress: () => openServerForm(server.id) },
        {
          label: 'Delete',
          icon: TrashIcon,
          isDestructive: true,
          onPress: () => confirmServerDeletion(server, navigateBack),
        },
      ]}
    />
  );
}
