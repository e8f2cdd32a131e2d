import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import type { DraftContent } from '../../database/drafts';
import { useShowDialog } from '../../ui/Dialog';
import { discardDraft, saveDraft } from '../drafts/draftActions';
import { useRunAction } from '../errors/useRunAction';

/** Asks Discard or Keep on the Back button, the edge swipe and Android's back alike. */
export function useLeaveConfirmation(hasUnsentText: boolean, getDraft: () => DraftContent): void {
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const runAction = useRunAction();
  const isConfirmingRef = useRef(false);

  async function confirmLeaving(leaveScreen: () => void): Promise<void> {
    const choice = await showDialog({
      title: 'Keep this draft?',
      message: 'Your message has not been sent. Drafts wait for you on the Servers screen.',
      choices: [{ label: 'Keep draft' }, { label: 'Discard', variant: 'danger' }],
    });
    if (choice === 'Discard') {
      await runAction(discardDraft(getDraft()));
      leaveScreen();
    } else if (choice === 'Keep draft') {
      // The screen stays open when the draft cannot be stored, as on a full disk.
      await runAction(async (dispatch) => {
        await dispatch(saveDraft(getDraft()));
        leaveScreen();
      });
    }
  }

  usePreventRemove(hasUnsentText, async ({ data }) => {
    // A second back action during the write would leave its dialog over the previous screen.
    if (isConfirmingRef.current) return;
    isConfirmingRef.current = true;
    await confirmLeaving(() => navigation.dispatch(data.action));
    isConfirmingRef.current = false;
  });
}
