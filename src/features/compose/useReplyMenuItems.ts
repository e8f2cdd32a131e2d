import { useNavigationContainerRef } from 'expo-router';
import { AtIcon } from 'phosphor-react-native/src/icons/At';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ArticleHeader } from '../../database/headers';
import { convertToFailure, type Failure } from '../../primitives/AppError';
import { useAppDispatch } from '../../store/hooks';
import { useShowDialog } from '../../ui/Dialog';
import { navigateBack } from '../../ui/navigateBack';
import type { MenuItem } from '../../ui/SheetMenu';
import { showToast } from '../../ui/Toast';
import { cancelSentArticle } from '../drafts/draftActions';
import { useHasSentDraftQuery } from '../drafts/draftsApi';
import { showFailureToast, useRunAction } from '../errors/useRunAction';
import { replyByEmail } from './replyActions';

function showNotCancelledToast(message: string): void {
  showToast({ kind: 'error', title: 'Message is still on the server', message });
}

function showCancelFailure(failure: Failure): void {
  if (failure.code === 'postRejected')
    showNotCancelledToast(`The server said: “${failure.detail}”.`);
  else showFailureToast(failure);
}

function useCancelArticle() {
  const dispatch = useAppDispatch();
  const showDialog = useShowDialog();
  const navigation = useNavigationContainerRef();
  const getCurrentRoute = (): { key: string } | undefined => navigation.getCurrentRoute();

  return async function confirmCancellation(header: ArticleHeader) {
    const choice = await showDialog({
      title: 'Cancel this message?',
      message: 'Your server is asked to remove it. Servers that already have a copy may keep it.',
      choices: [{ label: 'Remove message', variant: 'danger' }],
    });
    if (!choice) return;
    const routeKey = getCurrentRoute()?.key;
    showToast({ kind: 'info', title: 'Cancelling…' });
    try {
      if ((await dispatch(cancelSentArticle(header))) === 'stillOnServer') {
        showNotCancelledToast('The request was sent, but some servers delay or ignore it.');
        return;
      }
      showToast({ title: 'Message cancelled' });
      // Leaves the screen of the deleted article, unless the user already has.
      if (getCurrentRoute()?.key === routeKey) navigateBack();
    } catch (error) {
      showCancelFailure(convertToFailure(error));
    }
  };
}

/** The actions use no component state, so they keep working after the menu has unmounted. */
export function useReplyMenuItems(header: ArticleHeader): (MenuItem | false)[] {
  const { serverId, messageId, isOwn } = header;
  const runAction = useRunAction();
  const confirmCancellation = useCancelArticle();
  const { currentData: hasSentDraft = false } = useHasSentDraftQuery(
    { serverId, messageId },
    { skip: !isOwn },
  );
  return [
    header.fromAddress !== '' && {
      label: 'Reply by e-mail',
      icon: AtIcon,
      onPress: () => runAction(replyByEmail(header)),
    },
    hasSentDraft && {
      label: 'Cancel this message',
      icon: ProhibitIcon,
      isDestructive: true,
      onPress: () => confirmCancellation(header),
    },
  ];
}
