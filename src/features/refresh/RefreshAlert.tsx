import { formatListDate } from '../../ui/format';
import { FailureAlert } from '../errors/FailureAlert';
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
    return (
      <FailureAlert
        failure={failure}
        message={`Showing messages from ${formatListDate(lastFetchedAt)}`}
      />
    );
  }
  return <FailureAlert failure={failure} serverId={serverId} onRetry={requestRefresh} />;
}
