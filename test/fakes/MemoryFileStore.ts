import type { FileStore } from '../../src/adapters/types';

export class MemoryFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array>();

  async writeFile(path: string, bytes: Uint8Array) {
    this.files.set(path, bytes);
  }

  async readFile(path: string) {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`File ${path} does not exist`);
    return bytes;
  }

  async getFileUri(path: string) {
    return this.files.has(path) ? `file:///${path}` : null;
  }

  async deleteDirectory(path: string) {
    for (const filePath of this.files.keys()) {
      if (filePath.startsWith(`${path}/`)) this.files.delete(filePath);
    }
  }

  async getTotalSize() {
    return [...this.files.values()].reduce((total, bytes) => total + bytes.length, 0);
  }
}
