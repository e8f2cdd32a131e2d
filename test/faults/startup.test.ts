import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startApp } from '../../src/features/shell/startApp';
import { createTestAdapters } from '../support/createTestAdapters';
import { openNodeSqlite } from '../support/openNodeSqlite';
import { getFailure } from './support/operations';

const SQLITE_HEADER_BYTES = 100;
const USER_VERSION_OFFSET = 60;

const directory = mkdtempSync(join(tmpdir(), 'bobbin-'));
const databasePath = join(directory, 'bobbin.db');

async function launchApp() {
  const connection = openNodeSqlite(databasePath);
  const adapters = { ...createTestAdapters(), openDatabase: async () => connection };
  const failure = await getFailure(startApp(adapters));
  const writtenByteCount = statSync(`${databasePath}-wal`, { throwIfNoEntry: false })?.size;
  connection.sqlite.close();
  return { failure, writtenByteCount };
}

beforeEach(async () => {
  rmSync(databasePath, { force: true });
  await launchApp();
});

afterAll(() => rmSync(directory, { recursive: true }));

test('launching writes nothing, so it succeeds on a full disk', async () => {
  expect(await launchApp()).toEqual({ failure: undefined, writtenByteCount: 0 });
});

describe.each([
  {
    name: 'from a newer version',
    expectedCode: 'databaseTooNew',
    changeBytes: (bytes: Buffer) => bytes.writeUInt32BE(1000, USER_VERSION_OFFSET),
  },
  {
    name: 'with a corrupt header',
    expectedCode: 'databaseCorrupt',
    changeBytes: (bytes: Buffer) => bytes.fill(0xff, 0, SQLITE_HEADER_BYTES),
  },
  {
    name: 'with corrupt pages',
    expectedCode: 'databaseCorrupt',
    changeBytes: (bytes: Buffer) => bytes.fill(0xff, SQLITE_HEADER_BYTES),
  },
])('a database $name', ({ expectedCode, changeBytes }) => {
  let fileBytes: Buffer;

  beforeEach(() => {
    fileBytes = readFileSync(databasePath);
    changeBytes(fileBytes);
    writeFileSync(databasePath, fileBytes);
  });

  test(`fails with ${expectedCode}`, async () => {
    expect((await launchApp()).failure).toMatchObject({ code: expectedCode });
  });

  test('is not modified', async () => {
    await launchApp();

    expect(readFileSync(databasePath).equals(fileBytes)).toBe(true);
  });
});
