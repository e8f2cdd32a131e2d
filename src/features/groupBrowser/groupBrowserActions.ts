import { countGroupInfos } from '../../database/groupInfos';
import { encodeUtf8 } from '../../mime/charset';
import { selectGroups } from '../../nntp/selectGroups';
import { convertToFailure, hasErrorCode } from '../../primitives/AppError';
import { throttleCalls } from '../../primitives/throttleCalls';
import { invalidateTags } from '../../store/baseApi';
import type { AppThunk } from '../../store/createStore';
import { groupListDownloadChanged, type GroupListDownload } from '../../store/groupListSlice';
import { fetchGroupList, type GroupListProgress } from '../../sync/fetchGroupList';
import { addSubscription } from '../groups/groupActions';

const PROGRESS_INTERVAL_MS = 400;

function getTaskKey(serverId: string): string {
  return `groupList:${serverId}`;
}

export function downloadGroupList(serverId: string): AppThunk {
  return (dispatch, _getState, services) =>
    services.tasks.runTask(getTaskKey(serverId), async (signal) => {
      const setDownload = (download: GroupListDownload) =>
        dispatch(groupListDownloadChanged({ serverId, download }));
      const onProgress = throttleCalls((progress: GroupListProgress) => {
        setDownload({ status: 'loading', progress });
        dispatch(invalidateTags(['GroupInfo']));
      }, PROGRESS_INTERVAL_MS);

      setDownload({ status: 'loading', progress: { phase: 'names', groupCount: 0 } });
      try {
        await fetchGroupList(services, serverId, { signal, onProgress });
        setDownload({ status: 'complete' });
      } catch (error) {
        setDownload({ status: 'failed', failure: convertToFailure(error) });
      }
      dispatch(invalidateTags(['GroupInfo', 'Server', 'Subscription']));
    });
}

export function downloadGroupListIfEmpty(serverId: string): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const groupCount = await countGroupInfos(database, { serverId, filterText: '' });
    if (groupCount === 0) await dispatch(downloadGroupList(serverId));
  };
}

export function cancelGroupListDownload(serverId: string): AppThunk {
  return async (_dispatch, _getState, { tasks }) => tasks.cancelTask(getTaskKey(serverId));
}

/** Subscribes to a group that the cached list omits. Returns false when the server lacks it. */
export function subscribeByName(serverId: string, groupName: string): AppThunk<boolean> {
  return async (dispatch, _getState, { connections }) => {
    const rawName = encodeUtf8(groupName);
    const client = connections.getClient(serverId, 'interactive');
    const selection = (await selectGroups(client, [rawName])).get(rawName);
    if (selection?.isSelected === false) {
      if (hasErrorCode(selection.error, 'noSuchGroup')) return false;
      throw selection.error;
    }
    await dispatch(addSubscription(serverId, rawName));
    return true;
  };
}
