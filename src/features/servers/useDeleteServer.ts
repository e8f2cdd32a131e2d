import type { Server } from '../../database/servers';
import { useShowDialog } from '../../ui/Dialog';
import { formatCount } from '../../ui/format';
import { countUnsentDrafts } from '../drafts/draftActions';
import { useRunAction } from '../errors/useRunAction';
import { removeServer } from './serverActions';

/** Returns a function that asks for confirmation, calls `onConfirm` and deletes the server. */
export function useDeleteServer() {
  const showDialog = useShowDialog();
  const runAction = useRunAction();
  return async function confirmServerDeletion(server: Server, onConfirm?: () => void) {
    const draftCount = await runAction(countUnsentDrafts(server.id));
    const draftWarning = draftCount ? ` You also lose ${formatCount(draftCount, 'draft')}.` : '';
    const choice = await showDialog({
      title: `Delete ${server.name}?`,
      message: `Its groups, messages, favourites and password are removed from this phone.${draftWarning}`,
      choices: [{ label: 'Delete server', variant: 'danger' }],
    });
    if (!choice) return;
    onConfirm?.();
    await runAction(removeServer(server.id), 'Deleting…');
  };
}
