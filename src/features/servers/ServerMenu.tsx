import { router } from 'expo-router';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { FileArrowDownIcon } from 'phosphor-react-native/src/icons/FileArrowDown';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { Server } from '../../database/servers';
import { navigateBack } from '../../ui/navigateBack';
import { SheetMenu } from '../../ui/SheetMenu';
import { showToast } from '../../ui/Toast';
import { useRunAction } from '../errors/useRunAction';
import { exportNewsrc } from '../newsrc/newsrcActions';
import { openServerForm } from '../shell/routes';
import { useDeleteServer } from './useDeleteServer';

export function ServerMenu({ server, onClose }: { server: Server; onClose(): void }) {
  const confirmServerDeletion = useDeleteServer();
  const runAction = useRunAction();

  async function shareNewsrc() {
    const groupCount = await runAction(exportNewsrc(server));
    if (groupCount === 0) showToast({ kind: 'info', title: 'No groups to export' });
  }

  return (
    <SheetMenu
      title={server.name}
      subtitle={`${server.host}:${server.port}`}
      onClose={onClose}
      items={[
        { label: 'Edit', icon: PencilSimpleIcon, onPress: () => openServerForm(server.id) },
        {
          label: 'Import .newsrc',
          icon: FileArrowDownIcon,
          onPress: () => router.push(`/import-newsrc/${server.id}`),
        },
        { label: 'Export .newsrc', icon: ExportIcon, onPress: shareNewsrc },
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
