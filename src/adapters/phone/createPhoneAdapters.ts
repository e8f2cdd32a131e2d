import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import { Appearance } from 'react-native';
import type { Adapters } from '../types';
import { createFileStore } from './createFileStore';
import { createNetworkMonitor } from './createNetworkMonitor';
import { deletePickerCopies } from './deletePickerCopies';
import { HtmlView } from './HtmlView';
import { imageLibrary } from './imageLibrary';
import { openSqliteConnection } from './openSqliteConnection';
import { openTcpSocket } from './openTcpSocket';
import { pickDocument } from './pickDocument';
import { secureStore } from './secureStore';
import { sharing } from './sharing';

export function createPhoneAdapters(): Adapters {
  return {
    openSocket: openTcpSocket,
    openDatabase: () => openSqliteConnection('bobbin.db'),
    secureStore,
    settingsStorage: AsyncStorage,
    documentFiles: createFileStore(new Directory(Paths.document, 'bobbin')),
    cacheFiles: createFileStore(new Directory(Paths.cache, 'bobbin')),
    network: createNetworkMonitor(),
    imageLibrary: {
      ...imageLibrary,
      async pickImage() {
        deletePickerCopies();
        return imageLibrary.pickImage();
      },
    },
    pickDocument,
    sharing,
    HtmlView,
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  };
}
