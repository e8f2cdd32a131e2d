import { Directory, File } from 'expo-file-system';
import type { FileStore } from '../types';

export function createFileStore(rootDirectory: Directory): FileStore {
  return {
    async writeFile(path, bytes) {
      const file = new File(rootDirectory, path);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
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
