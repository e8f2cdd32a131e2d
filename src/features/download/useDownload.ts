import { useNavigation } from 'expo-router';
import { showToast } from '../../ui/Toast';
import { useAppDispatch } from '../../store/hooks';
import { describeDownloadResult } from './describeDownload';
import { downloadUnreadBodies } from './downloadActions';

/** Returns a function that downloads groups. A toast gives the result if the screen was left. */
export function useDownload(serverId: string) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return async function requestDownload(subscriptionIds: number[]) {
    const download = await dispatch(downloadUnreadBodies({ serverId, subscriptionIds }));
    if (!download) {
      showToast({ kind: 'info', title: 'Added to the download' });
    } else if (!navigation.isFocused()) {
      const { isComplete, title, message } = describeDownloadResult(download);
      showToast({ kind: isComplete ? 'success' : 'error', title, message });
    }
  };
}
