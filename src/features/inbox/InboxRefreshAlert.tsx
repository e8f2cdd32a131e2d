import { useAppSelector } from '../../store/hooks';
import { InlineAlert } from '../../ui/InlineAlert';
import { FailureAlert } from '../errors/FailureAlert';
import { getFailurePresentation } from '../errors/getFailurePresentation';
import { useListServersQuery } from '../servers/serversApi';
import { useIsOffline } from '../shell/useIsOffline';

/** Says why new replies may be missing: no network, or the first server whose refresh failed. */
export function InboxRefreshAlert({ onRetry }: { onRetry(): void }) {
  const { data: servers = [] } = useListServersQuery();
  const failuresByServerId = useAppSelector((state) => state.refresh.failuresByServerId);
  const isOffline = useIsOffline();

  if (isOffline) {
    const presentation = getFailurePresentation({ failure: { code: 'offline', detail: '' } });
    return <InlineAlert isCompact {...presentation} message="Showing saved messages" />;
  }
  for (const { id, name } of servers) {
    const failure = failuresByServerId[id];
    if (!failure || failure.code === 'offline') continue;
    const message = `New messages from ${name} may be missing.`;
    return <FailureAlert failure={failure} message={message} serverId={id} onRetry={onRetry} />;
  }
  return null;
}
