import type { AppThunk } from '../../store/createStore';
import type { Attachment } from './attachments';

export function shareAttachment({ uri, mimeType }: Attachment): AppThunk {
  return async (_dispatch, _getState, { adapters }) => {
    if (uri !== null) await adapters.sharing.shareFile(uri, mimeType);
  };
}
