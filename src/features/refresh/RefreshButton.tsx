import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { IconButton } from '../../ui/IconButton';
import type { RefreshControls } from './useRefresh';

export function RefreshButton({ refresh }: { refresh: Omit<RefreshControls, 'failure'> }) {
  return (
    <IconButton
      label="Refresh"
      icon={ArrowClockwiseIcon}
      isBusy={refresh.isRefreshing}
      onPress={refresh.requestRefresh}
    />
  );
}
