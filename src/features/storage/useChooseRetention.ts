import { useState } from 'react';
import { useShowDialog } from '../../ui/Dialog';
import { formatCount } from '../../ui/format';
import { showToast } from '../../ui/Toast';
import { useRunAction } from '../errors/useRunAction';
import type { RetentionChoice } from './retentionChoices';
import { changeRetention, countRemovableArticles } from './storageActions';

/** `chooseRetention` says how many articles an age would remove, and applies it once confirmed. */
export function useChooseRetention() {
  const runAction = useRunAction();
  const showDialog = useShowDialog();
  const [isRemoving, setIsRemoving] = useState(false);

  async function chooseRetention({ retentionDays, ageLabel }: RetentionChoice) {
    const removableCount = await runAction(countRemovableArticles(retentionDays));
    if (removableCount === undefined) return;
    const immediateEffect =
      removableCount > 0
        ? `This removes ${formatCount(removableCount, 'message')} from this phone now.`
        : 'There are none to remove yet.';
    const choice = await showDialog({
      title: `Remove read messages older than ${ageLabel}?`,
      message: `${immediateEffect} Each refresh will remove those that reach this age.`,
      choices: [{ label: removableCount > 0 ? 'Remove' : 'Turn on', variant: 'danger' }],
    });
    if (!choice) return;

    setIsRemoving(true);
    const removedCount = await runAction(changeRetention(retentionDays));
    setIsRemoving(false);
    if (removedCount) showToast({ title: `Removed ${formatCount(removedCount, 'message')}` });
  }

  return { chooseRetention, isRemoving };
}
