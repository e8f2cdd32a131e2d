import { WRONG_PASSWORD } from '../../dev/testCredentials';
import { listGroupInfos } from '../../src/database/groupInfos';
import { COMMAND_TIMEOUT_MS } from '../../src/nntp/NntpConnection';
import { fetchBodies } from '../../src/sync/fetchBodies';
import { fetchGroupList } from '../../src/sync/fetchGroupList';
import { formatMessageId } from '../fakes/formatArticle';
import { createFaultContext, flushPromises, type FaultContext } from './support/faultContext';
import { getFailure } from './support/operations';

jest.useFakeTimers();

function queueBodyFetches({ services, server }: FaultContext) {
  return Promise.all(
    ['a1', 'a2', 'a3'].map((id) =>
      getFailure(fetchBodies(services, server.id, [formatMessageId(id)], { role: 'interactive' })),
    ),
  );
}

test('queued operations do not repeat a failed login', async () => {
  const context = await createFaultContext();
  await context.editServer({}, WRONG_PASSWORD);

  await queueBodyFetches(context);

  expect(context.fakeServer.countCommands('AUTHINFO PASS')).toBe(1);
});

test.each([
  ['GREETING', 'unreachable'],
  ['ARTICLE', 'timeout'],
])('operations queued behind a stalled %s all fail with its %s error', async (command, code) => {
  const context = await createFaultContext();
  context.fakeServer.setOverride(command, { fault: 'stall' });
  const onEnd = jest.fn();

  void queueBodyFetches(context).then(onEnd);
  await jest.advanceTimersByTimeAsync(2 * COMMAND_TIMEOUT_MS);

  expect(onEnd).toHaveBeenCalledWith(Array(3).fill({ code, detail: '' }));
});

describe('cancelling a queued operation', () => {
  async function cancelBehindRefresh() {
    const { services, server, fakeServer, refreshServer } = await createFaultContext();
    const releaseResponse = fakeServer.delayResponse('GROUP');
    const refresh = refreshServer();
    const controller = new AbortController();
    const onEnd = jest.fn();
    await flushPromises();
    void getFailure(fetchGroupList(services, server.id, { signal: controller.signal })).then(onEnd);
    await flushPromises();

    controller.abort();
    await flushPromises();
    const failureWhileQueued = onEnd.mock.lastCall?.[0];
    releaseResponse();
    await refresh;
    await flushPromises();
    return { fakeServer, failureWhileQueued };
  }

  test('ends it without waiting for the running one', async () => {
    expect((await cancelBehindRefresh()).failureWhileQueued).toMatchObject({ code: 'cancelled' });
  });

  test('sends none of its commands', async () => {
    expect((await cancelBehindRefresh()).fakeServer.countCommands('LIST')).toBe(0);
  });

  test("keeps the running one's connection", async () => {
    expect((await cancelBehindRefresh()).fakeServer.countCommands('GREETING')).toBe(1);
  });
});

test.each(['LIST', 'LIST NEWSGROUPS'])(
  'a reload cancelled inside %s keeps the earlier group list',
  async (command) => {
    const { services, database, server, fakeServer } = await createFaultContext();
    const filter = { serverId: server.id, filterText: '' };
    await fetchGroupList(services, server.id);
    const expectedGroups = await listGroupInfos(database, filter);
    fakeServer.setOverride(command, { fault: 'stall', afterByteCount: 45 });
    const controller = new AbortController();

    const reload = getFailure(fetchGroupList(services, server.id, { signal: controller.signal }));
    await flushPromises();
    controller.abort();
    await reload;

    expect(await listGroupInfos(database, filter)).toEqual(expectedGroups);
  },
);
