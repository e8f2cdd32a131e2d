import { inspect } from 'node:util';
import { TEST_CREDENTIALS, WRONG_PASSWORD } from '../../dev/testCredentials';
import { postDraft } from '../../src/sync/postDraft';
import { saveServer } from '../../src/sync/saveServer';
import { getCancelSecretKey } from '../../src/sync/secureStoreKeys';
import { FakeNntpServer } from '../fakes/FakeNntpServer';
import { DRAFT_ID } from '../support/draftFixtures';
import { createFaultContext, type FaultContext } from './support/faultContext';
import { fillDisk } from './support/interceptWrites';
import { getFailure, NETWORK_OPERATIONS } from './support/operations';

jest.useFakeTimers();

const { password } = TEST_CREDENTIALS;

async function runEveryOperation(context: FaultContext): Promise<void> {
  for (const { runOperation } of NETWORK_OPERATIONS) await runOperation(context);
}

/** Returns the content of the database file, the Redux state and the settings. */
async function readUnprotectedData({ adapters, store }: FaultContext): Promise<string> {
  const { sqlite } = await adapters.openDatabase();
  const settings = [...adapters.settingsStorage.items];
  return sqlite.serialize().toString('latin1') + JSON.stringify([store.getState(), settings]);
}

test('the password is stored only in the secure store', async () => {
  const context = await createFaultContext();

  await runEveryOperation(context);

  expect(await readUnprotectedData(context)).not.toContain(password);
});

describe.each([
  ['481', `481 Rejected: ${password}`],
  ['483', `483 TLS is required for ${password}`],
  ['400', `400 Closing after ${password}`],
  ['an unsolicited response', `281 Accepted\r\n503 Logged ${password}`],
])('a password that the server echoes in %s', (_name, response) => {
  async function createEchoContext() {
    const context = await createFaultContext();
    context.fakeServer.setResponse('AUTHINFO PASS', response);
    return context;
  }

  test('is masked in the error', async () => {
    const { refreshServer } = await createEchoContext();

    const errorText = await refreshServer().catch(inspect);

    expect(errorText).toContain('***');
    expect(errorText).not.toContain(password);
  });

  test('is not stored', async () => {
    const context = await createEchoContext();

    await runEveryOperation(context);

    expect(await readUnprotectedData(context)).not.toContain(password);
  });
});

test('a failed save leaves only the previous password in the secure store', async () => {
  const { adapters, editServer } = await createFaultContext();
  await fillDisk(adapters);

  await getFailure(editServer({}, WRONG_PASSWORD));

  expect([...adapters.secureStore.items.values()]).toEqual([password]);
});

test('a password that the secure store cannot decrypt counts as missing', async () => {
  const { adapters, refreshServer } = await createFaultContext();
  jest.spyOn(adapters.secureStore, 'getItem').mockRejectedValue(new Error('Could not decrypt'));

  await expect(refreshServer()).rejects.toMatchObject({ code: 'passwordMissing' });
});

test('a cancel secret that the secure store cannot decrypt does not prevent posting', async () => {
  const { adapters, services, server, fakeServer } = await createFaultContext();
  jest.spyOn(adapters.secureStore, 'getItem').mockImplementation(async (key) => {
    if (key === getCancelSecretKey(server.id)) throw new Error('Could not decrypt');
    return password;
  });

  await postDraft(services, DRAFT_ID);

  expect(fakeServer.postedArticles).toHaveLength(1);
});

test('the stored password is not sent to a changed host', async () => {
  const { adapters, services, server, refreshServer } = await createFaultContext();
  const settings = { ...server, host: 'other.example.org' };
  const otherServer = new FakeNntpServer();
  adapters.network.serversByHost.set(settings.host, otherServer);
  await saveServer(services, { serverId: server.id, settings, password: null, isVerified: false });

  await getFailure(refreshServer());

  expect(otherServer.commands).toEqual([]);
});

test('every socket goes to the saved server', async () => {
  const context = await createFaultContext();
  const { host, port, useTls } = context.server;

  await runEveryOperation(context);

  const { openedEndpoints } = context.adapters.network;
  expect(openedEndpoints).not.toEqual([]);
  for (const endpoint of openedEndpoints) expect(endpoint).toEqual({ host, port, useTls });
});
