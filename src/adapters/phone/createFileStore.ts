import { Directory, File } from 'expo-file-system';
import { AppError } from '../../primitives/AppError';
import type { FileStore } from '../types';

export function createFileStore(rootDirectory: Directory): FileStore {
  return {
    async writeFile(path, bytes) {
      // An interrupted write must not leave a truncated file at `path`.
      const temporaryFile = new File(rootDirectory, `${path}.tmp`);
      temporaryFile.create({ intermediates: true, overwrite: true });
      temporaryFile.write(bytes);
      // Android ignores the short byte count that FileChannel.write returns on a full disk.
      if (temporaryFile.size < bytes.length) {
        temporaryFile.delete();
        throw new AppError('storageFull', `Short write of ${bytes.length} bytes to ${path}`);
      }
      temporaryFile.moveSync(new File(rootDirectory, path), { overwrite: true });
    },
    readFile: (path) => new File(rootDirectory, path).bytes(),
    async getFileUri(path) {
      const file = new File(rootDirectory, path);
      return file.exists ? file.uri : null;
    },
    async deleteDirectory(path) {
      const directory = new Directory(rootDirectory, path);
      if (directory.exists) directory.delete();
    },
    getTotalSize: async () => (rootDirectory.exists ? (rootDirectory.size ?? 0) : 0),
  };
}
