import { deleteDatabaseAsync } from 'expo-sqlite';
import type { Adapters } from '../../src/adapters/types';
import { addDemoServer } from './addDemoServer';
import { browserSharing, createBrowserNetworkMonitor, pickBrowserDocument } from './browserDevices';
import { browserImageLibrary } from './browserImageLibrary';
import { createCacheFileStore, createLocalStore, deleteBrowserStorage } from './browserStorage';
import { IframeHtmlView } from './IframeHtmlView';
import { openBridgeSocket } from './openBridgeSocket';
import { openBrowserDatabase } from './openBrowserDatabase';

const PROFILE_NAMES = ['demo', 'empty'];

/** `?empty` and `?demo` reset that profile and select it for the tab. Reloads keep its data. */
function selectProfile() {
  const query = new URLSearchParams(location.search);
  const requestedName = PROFILE_NAMES.find((name) => query.has(name));
  if (requestedName) {
    sessionStorage.setItem('profile', requestedName);
    history.replaceState(null, '', location.pathname);
  }
  return {
    name: sessionStorage.getItem('profile') ?? 'demo',
    isReset: requestedName !== undefined,
  };
}

export function createPreviewAdapters(): Adapters {
  const profile = selectProfile();
  const databaseName = `${profile.name}.db`;
  const adapters: Adapters = {
    openSocket: openBridgeSocket,
    async openDatabase() {
      if (profile.isReset) {
        await deleteDatabaseAsync(databaseName);
        await deleteBrowserStorage(`${profile.name}.`);
      }
      const connection = await openBrowserDatabase(databaseName);
      if (profile.name === 'demo')
        await addDemoServer({ ...adapters, openDatabase: async () => connection });
      return connection;
    },
    secureStore: createLocalStore(`${profile.name}.secure.`),
    settingsStorage: createLocalStore(`${profile.name}.`),
    documentFiles: createCacheFileStore(`${profile.name}.documents`),
    cacheFiles: createCacheFileStore(`${profile.name}.cache`),
    network: createBrowserNetworkMonitor(),
    imageLibrary: browserImageLibrary,
    pickDocument: pickBrowserDocument,
    sharing: browserSharing,
    HtmlView: IframeHtmlView,
    setAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  };
  return adapters;
}
