import { randomBytes } from 'node:crypto';
import type { Adapters } from '../../src/adapters/types';
import { FakeNetwork } from '../fakes/FakeNetwork';
import { MemoryFileStore } from '../fakes/MemoryFileStore';
import { MemoryKeyValueStore } from '../fakes/MemoryKeyValueStore';
import { openNodeSqlite } from './openNodeSqlite';

/** Real SQLite, in-memory stores, and Jest mocks for the pickers and for other apps. */
export function createTestAdapters() {
  const network = new FakeNetwork();
  const sqliteConnection = openNodeSqlite();
  return {
    network,
    openSocket: network.openSocket,
    openDatabase: async () => sqliteConnection,
    secureStore: new MemoryKeyValueStore(),
    settingsStorage: new MemoryKeyValueStore(),
    documentFiles: new MemoryFileStore(),
    cacheFiles: new MemoryFileStore(),
    imageLibrary: {
      pickImage: jest.fn().mockResolvedValue({ status: 'cancelled' }),
      encodeJpeg: jest.fn(),
    },
    pickDocument: jest.fn().mockResolvedValue(null),
    sharing: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      copyText: jest.fn().mockResolvedValue(undefined),
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    HtmlView: jest.fn().mockReturnValue(null),
    setAppearance: jest.fn(),
    getRandomBytes: (byteCount: number) => Uint8Array.from(randomBytes(byteCount)),
  } satisfies Adapters;
}
