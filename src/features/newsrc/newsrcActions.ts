import type { Server } from '../../database/servers';
import { hasErrorCode } from '../../primitives/AppError';
import { convertToBytes, convertToByteString, type ByteString } from '../../primitives/byteString';
import { MAX_NEWSRC_BYTES } from '../../primitives/limits';
import { invalidateTags } from '../../store/baseApi';
import type { AppThunk } from '../../store/createStore';
import { getServerDirectory } from '../../sync/filePaths';
import {
  importNewsrcEntries,
  listNewsrcEntries,
  planNewsrcImport,
  type PlannedEntry,
} from '../../sync/newsrcEntries';
import { formatNewsrc } from './formatNewsrc';
import { NewsrcSyntaxError, parseNewsrc } from './parseNewsrc';

export type RejectedNewsrc =
  | { status: 'tooLarge' | 'tooManyEntries' | 'empty'; fileName: string }
  | { status: 'invalid'; fileName: string; lineNumber: number; line: ByteString };

export type PickedNewsrc =
  { status: 'valid'; fileName: string; entries: PlannedEntry[] } | RejectedNewsrc;

/** Reads the file that the user picks, and stores nothing. Returns null when the user cancels. */
export function pickNewsrc(serverId: string): AppThunk<PickedNewsrc | null> {
  return async (_dispatch, _getState, services) => {
    const file = await services.adapters.pickDocument();
    if (!file) return null;
    const fileName = file.name;
    if (file.size > MAX_NEWSRC_BYTES) return { status: 'tooLarge', fileName };
    try {
      // Group names stay bytes, because GROUP must send them unchanged.
      const fileEntries = parseNewsrc(convertToByteString(await file.readBytes()));
      const entries = await planNewsrcImport(services, serverId, fileEntries);
      if (entries.length === 0) return { status: 'empty', fileName };
      return { status: 'valid', fileName, entries };
    } catch (error) {
      if (hasErrorCode(error, 'limitExceeded')) return { status: 'tooManyEntries', fileName };
      if (!(error instanceof NewsrcSyntaxError)) throw error;
      return { status: 'invalid', fileName, lineNumber: error.lineNumber, line: error.line };
    }
  };
}

/** Returns the number of imported groups. */
export function importNewsrc(serverId: string, entries: PlannedEntry[]): AppThunk<number> {
  return async (dispatch, _getState, services) => {
    await importNewsrcEntries(services, serverId, entries);
    dispatch(invalidateTags(['Subscription', 'Header', 'Count']));
    return entries.length;
  };
}

/** Opens the share sheet with the server's .newsrc, unless it is empty. Returns the group count. */
export function exportNewsrc(server: Server): AppThunk<number> {
  return async (_dispatch, _getState, services) => {
    const { cacheFiles, sharing } = services.adapters;
    const entries = await listNewsrcEntries(services, server.id);
    if (entries.length === 0) return 0;
    // File managers hide a name that starts with a dot.
    const fileName = `${server.host.replace(/[^\w.-]/g, '_')}.newsrc`;
    const path = `${getServerDirectory(server.id)}/${fileName}`;
    await cacheFiles.writeFile(path, convertToBytes(formatNewsrc(entries)));
    const uri = await cacheFiles.getFileUri(path);
    if (uri === null) throw new Error(`File ${path} does not exist after writeFile`);
    await sharing.shareFile(uri, 'text/plain');
    return entries.length;
  };
}
