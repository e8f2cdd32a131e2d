import type { Download, DownloadCounts } from '../../store/downloadSlice';
import { formatCount, formatNumber, joinDetails } from '../../ui/format';
import { describeFailure } from '../errors/describeFailure';

export function describeDownloadProgress(counts: DownloadCounts) {
  const { totalCount, storedCount, missingCount, refusedCount } = counts;
  if (totalCount === 0) return { label: 'Downloading…' };
  const answeredCount = storedCount + missingCount + refusedCount;
  return {
    label: `Downloading… ${formatNumber(answeredCount)} of ${formatNumber(totalCount)}`,
    fraction: answeredCount / totalCount,
  };
}

export function describeDownloadResult(download: Download) {
  const { totalCount, storedCount, missingCount, refusedCount, failure } = download;
  const isComplete = !failure && storedCount === totalCount;
  const total = formatCount(totalCount, 'message');
  const message = joinDetails(
    isComplete ? `${total} downloaded` : `${formatNumber(storedCount)} of ${total} downloaded`,
    missingCount > 0 && `${formatNumber(missingCount)} no longer on the server`,
    refusedCount > 0 && `${formatNumber(refusedCount)} refused or too large`,
  );

  if (failure?.code === 'cancelled') return { isComplete, title: 'Download cancelled', message };
  if (failure) {
    const cause = describeFailure(failure).title;
    return { isComplete, title: 'Download stopped', message: joinDetails(cause, message) };
  }
  if (totalCount === 0) {
    return {
      isComplete,
      title: 'Nothing to download',
      message: 'No unread message is waiting on the server',
    };
  }
  return { isComplete, title: isComplete ? 'Ready to read offline' : 'Download finished', message };
}
