import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { useEffect } from 'react';
import { downloadResultDismissed } from '../../store/downloadSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { InlineAlert } from '../../ui/InlineAlert';
import { ProgressCard } from '../../ui/ProgressCard';
import { getFailurePresentation } from '../errors/getFailurePresentation';
import { describeDownloadProgress, describeDownloadResult } from './describeDownload';
import { cancelDownload } from './downloadActions';
import { useDownload } from './useDownload';

/** The progress of the server's download, then its result until that is dismissed or unmounted. */
export function DownloadStatus({ serverId }: { serverId: string }) {
  const dispatch = useAppDispatch();
  const requestDownload = useDownload(serverId);
  const download = useAppSelector((state) => state.download[serverId]);

  useEffect(() => {
    return () => void dispatch(downloadResultDismissed(serverId));
  }, [dispatch, serverId]);

  if (!download || (download.isAutomatic && download.totalCount === 0)) return null;
  if (download.isRunning) {
    if (download.isCancelled) return <ProgressCard label="Cancelling…" />;
    return (
      <ProgressCard
        {...describeDownloadProgress(download)}
        onCancel={() => dispatch(cancelDownload(serverId))}
      />
    );
  }

  const { failure, subscriptionIds } = download;
  const { isComplete, ...texts } = describeDownloadResult(download);
  if (failure && failure.code !== 'cancelled') {
    const onRetry = () => requestDownload(subscriptionIds);
    return <InlineAlert {...getFailurePresentation({ failure, serverId, onRetry })} {...texts} />;
  }
  if (download.isAutomatic) return null;
  return (
    <InlineAlert
      {...texts}
      tone={isComplete ? 'green' : 'amber'}
      icon={isComplete ? CheckCircleIcon : InfoIcon}
      action={{ label: 'OK', onPress: () => dispatch(downloadResultDismissed(serverId)) }}
    />
  );
}
