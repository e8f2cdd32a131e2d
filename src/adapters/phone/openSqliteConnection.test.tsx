import { fakeSqliteModule } from '../../../test/fakes/fakeSqliteModule';

Object.assign(globalThis.expo.modules, { ExpoSQLite: fakeSqliteModule });
// In development expo-sqlite opens a WebSocket to Metro for its inspector.
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: async () => null }));
const { openSqliteConnection } =
  jest.requireActual<typeof import('./openSqliteConnection')>('./openSqliteConnection');

async function openTestConnection() {
  const connection = await openSqliteConnection('test.db');
  await connection.executeScript('CREATE TABLE items (number INTEGER, bytes BLOB)');
  return connection;
}

test('stores an integer above 2^32 exactly and as INTEGER', async () => {
  const connection = await openTestConnection();

  await connection.queryRows('INSERT INTO items (number) VALUES (?)', [Number.MAX_SAFE_INTEGER]);

  expect(
    await connection.queryRows('SELECT number, typeof(number) AS type FROM items', []),
  ).toEqual([{ number: Number.MAX_SAFE_INTEGER, type: 'integer' }]);
});

test('returns the BLOB of each row as a Uint8Array', async () => {
  const connection = await openTestConnection();
  const bytes = Uint8Array.of(0, 128, 255);

  await connection.queryRows('INSERT INTO items VALUES (?, ?), (?, ?)', [
    1,
    bytes,
    2,
    bytes.subarray(1),
  ]);

  expect(await connection.queryRows('SELECT bytes FROM items', [])).toEqual([
    { bytes },
    { bytes: Uint8Array.of(128, 255) },
  ]);
});

test('returns every row of a RETURNING clause', async () => {
  const connection = await openTestConnection();

  const rows = await connection.queryRows(
    'INSERT INTO items (number) VALUES (?), (?) RETURNING number',
    [1, 2],
  );

  expect(rows).toEqual([{ number: 1 }, { number: 2 }]);
});

test('rejects when a step after the first row fails', async () => {
  const connection = await openTestConnection();

  const result = connection.queryRows('SELECT json(column1) FROM (VALUES (?), (?))', ['[]', '[']);

  await expect(result).rejects.toMatchObject({ message: 'malformed JSON' });
});

test('prepares a repeated statement once and binds its new parameters', async () => {
  const connection = await openTestConnection();
  const prepareAsync = jest.spyOn(fakeSqliteModule.NativeDatabase.prototype, 'prepareAsync');

  await connection.queryRows('SELECT ? AS number', [1]);
  const rows = await connection.queryRows('SELECT ? AS number', [2]);

  expect(rows).toEqual([{ number: 2 }]);
  expect(prepareAsync).toHaveBeenCalledTimes(1);
});

test('runs a statement again after it has failed', async () => {
  const connection = await openTestConnection();
  await connection.queryRows('SELECT json(?) AS text', ['[']).catch(() => undefined);

  expect(await connection.queryRows('SELECT json(?) AS text', ['[]'])).toEqual([{ text: '[]' }]);
});
