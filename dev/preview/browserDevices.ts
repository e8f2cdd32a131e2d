import { getDocumentAsync } from 'expo-document-picker';
import type { NetworkMonitor, PickedDocument, Sharing } from '../../src/adapters/types';

/** Follows the offline switch of the browser's developer tools. */
export function createBrowserNetworkMonitor(): NetworkMonitor {
  // navigator.onLine is false on a machine with only loopback, where the demo server still works.
  let isOffline = false;
  const listeners = new Set<() => void>();
  for (const eventName of ['online', 'offline']) {
    addEventListener(eventName, () => {
      isOffline = eventName === 'offline';
      for (const listener of listeners) listener();
    });
  }
  return {
    getState: () => ({ isOffline, isWifi: !isOffline }),
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export async function pickBrowserDocument(): Promise<PickedDocument | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** A shared file becomes a download, and shared text goes to the clipboard. */
export const browserSharing: Sharing = {
  async shareFile(uri) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = decodeURIComponent(new URL(uri).hash.slice(1));
    link.click();
  },
  shareText: (text) => navigator.clipboard.writeText(text),
  copyText: (text) => navigator.clipboard.writeText(text),
  openUrl: async (url) => void open(url, '_blank', 'noopener'),
  openSystemSettings: async () => alert('On a phone, this opens the system settings.'),
};
