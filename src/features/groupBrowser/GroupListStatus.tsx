import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { Server } from '../../database/servers';
import type { GroupListDownload } from '../../store/groupListSlice';
import type { GroupListProgress } from '../../sync/fetchGroupList';
import { formatElapsedTime, formatNumber } from '../../ui/format';
import { InlineAlert } from '../../ui/InlineAlert';
import { ProgressCard } from '../../ui/ProgressCard';
import { FailureAlert } from '../errors/FailureAlert';
import { useRunAction } from '../errors/useRunAction';
import { cancelGroupListDownload } from './groupBrowserActions';

const MAX_LIST_AGE_MS = 90 * 86_400_000;

function describeProgress({ phase, groupCount }: GroupListProgress): string {
  if (phase === 'descriptions') return 'Loading descriptions…';
  return groupCount > 0 ? `Loading groups… ${formatNumber(groupCount)} so far` : 'Loading groups…';
}

function describeCachedList(fetchedAt: number | null) {
  if (fetchedAt === null) {
    return { title: 'This list is partial', message: 'Some groups or descriptions are missing.' };
  }
  if (Date.now() - fetchedAt < MAX_LIST_AGE_MS) return null;
  return { title: 'This list is old', message: `It was loaded ${formatElapsedTime(fetchedAt)}.` };
}

interface GroupListStatusProps {
  server: Server;
  download?: GroupListDownload;
  onReload(): void;
}

export function GroupListStatus({ server, download, onReload }: GroupListStatusProps) {
  const runAction = useRunAction();
  if (download?.status === 'complete') return null;
  if (download?.status === 'loading') {
    return (
      <ProgressCard
        label={describeProgress(download.progress)}
        onCancel={() => runAction(cancelGroupListDownload(server.id))}
      />
    );
  }
  if (download && download.failure.code !== 'cancelled') {
    return <FailureAlert failure={download.failure} serverId={server.id} onRetry={onReload} />;
  }
  const notice = describeCachedList(server.groupListFetchedAt);
  return (
    notice && (
      <InlineAlert
        tone="amber"
        icon={InfoIcon}
        {...notice}
        action={{ label: 'Reload', onPress: onReload }}
      />
    )
  );
}
