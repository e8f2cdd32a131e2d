import type { ReadTarget } from '../../database/headerFlags';
import { showToast } from '../../ui/Toast';
import { useRunAction } from '../errors/useRunAction';
import { changeReadState, undoMarkRead } from './headerActions';

const TARGET_LABELS = { header: 'Message', thread: 'Thread', group: 'Group' };

/** Returns a function that marks `target` read and offers Undo in a toast. */
export function useMarkRead() {
  const runAction = useRunAction();
  return async function markRead(target: ReadTarget) {
    const headerIds = await runAction(changeReadState(target, true), 'Marking read…');
    if (!headerIds) return;
    const undoAction = { label: 'Undo', onPress: () => runAction(undoMarkRead(headerIds)) };
    showToast({
      title: `${TARGET_LABELS[target.kind]} marked read`,
      action: headerIds.length > 0 ? undoAction : undefined,
    });
  };
}
