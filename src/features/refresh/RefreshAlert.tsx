import { formatListDate } from '../../ui/format';
import { InlineAlert } from '../../ui/InlineAlert';
import { FailureAlert } from '../errors/FailureAlert';
import { getFailurePresentation } from '../errors/getFailurePresentation';
import type { RefreshControls } from './useRefresh';

interface RefreshAlertProps {
  refresh: RefreshControls;
  serverId: string;
  lastFetchedAt: number | null;
}

export function RefreshAlert({ refresh, serverId, lastFetchedAt }: RefreshAlertProps) {
  const { failure, requestRefresh } = refresh;
  if (!failure) return null;
  if (failure.code === 'offline' && lastFetchedAt !== null) {
    const message = `Showing messages from ${formatListDate(lastFetchedAt)}`;
    return <InlineAlert isCompact {...getFailurePresentation({ failure, message })} />;
  }
  return <FailureAlert failure={failure} serverId={serverId} onRetry={requestRefresh} />;
}
