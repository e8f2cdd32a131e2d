import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { DraftKey } from '../../sync/draftImage';
import { useShowDialog } from '../../ui/Dialog';
import { discardDraft } from '../drafts/draftActions';
import { useRunAction } from '../errors/useRunAction';

/** Asks Discard or Keep on the Back button, the edge swipe and Android's back alike. */
export function useLeaveConfirmation(hasUnsentText: boolean, draft: DraftKey): void {
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const runAction = useRunAction();

  usePreventRemove(hasUnsentText, async ({ data }) => {
    const choice = await showDialog({
      title: 'Keep this draft?',
      message: 'Your message has not been sent. Drafts wait for you on the Servers screen.',
      choices: [{ label: 'Keep draft' }, { label: 'Discard', variant: 'danger' }],
    });
    if (choice === 'Discard') await runAction(discardDraft(draft));
    if (choice) navigation.dispatch(data.action);
  });
}
