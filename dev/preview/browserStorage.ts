import type { FileStore, KeyValueStore } from '../../src/adapters/types';

export function createLocalStore(keyPrefix: string): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
  };
}

/** Keeps files in the Cache API and exposes them as blob URLs. */
export function createCacheFileStore(cacheName: string): FileStore {
  async function findBlob(path: string) {
    return (await caches.match(`/${path}`, { cacheName }))?.blob();
  }
  return {
    async writeFile(path, bytes) {
      const cache = await caches.open(cacheName);
      await cache.put(`/${path}`, new Response(Uint8Array.from(bytes)));
    },
    async readFile(path) {
      const blob = await findBlob(path);
      if (!blob) throw new Error(`File ${path} does not exist`);
      return new Uint8Array(await blob.arrayBuffer());
    },
    async getFileUri(path) {
      const blob = await findBlob(path);
      // The fragment carries the file name for shareFile.
      return blob ? `${URL.createObjectURL(blob)}#${path.split('/').at(-1)}` : null;
    },
    async deleteDirectory(path) {
      const cache = await caches.open(cacheName);
      for (const request of await cache.keys()) {
        if (new URL(request.url).pathname.startsWith(`/${path}/`)) await cache.delete(request);
      }
    },
    async getTotalSize() {
      const responses = await (await caches.open(cacheName)).matchAll();
      const blobs = await Promise.all(responses.map((response) => response.blob()));
      return blobs.reduce((total, blob) => total + blob.size, 0);
    },
  };
}

/** Deletes every store and file store whose prefix or name starts with `namePrefix`. */
export async function deleteBrowserStorage(namePrefix: string): Promise<void> {
  const isSelected = (name: string) => name.startsWith(namePrefix);
  for (const key of Object.keys(localStorage).filter(isSelected)) localStorage.removeItem(key);
  for (const cacheName of (await caches.keys()).filter(isSelected)) await caches.delete(cacheName);
}
