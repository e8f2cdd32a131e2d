import { TEST_CREDENTIALS as credentials } from '../../dev/testCredentials';
import { createTestClient } from '../../test/support/createTestClient';
import { listActiveGroups } from './listGroups';
import { IDLE_TIMEOUT_MS } from './NntpClient';
import { COMMAND_TIMEOUT_MS, CONNECT_TIMEOUT_MS } from './NntpConnection';

jest.useFakeTimers();

describe('timeouts', () => {
  test('closes a connection that has no greeting after 15 s', async () => {
    const { server, network, selectGroup } = createTestClient();
    server.setOverride('GREETING', { fault: 'stall', times: 1 });
    const selection = selectGroup();

    await jest.advanceTimersByTimeAsync(14_999);
    expect(network.openedEndpoints).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1);

    await expect(selection).resolves.toMatchObject({ isSelected: true });
  });

  test('reports a greeting timeout on a plain connection as noGreeting', async () => {
    const { server, selectGroup } = createTestClient({ useTls: false });
    server.setOverride('GREETING', { fault: 'stall' });
    const error = selectGroup().catch((reason) => reason);

    await jest.advanceTimersByTimeAsync(2 * CONNECT_TIMEOUT_MS);

    expect(await error).toMatchObject({ code: 'noGreeting' });
  });

  test('fails a command that gets no data for 30 s on both connections', async () => {
    const { server, selectGroup } = createTestClient();
    server.setOverride('GROUP', { fault: 'stall' });
    const error = selectGroup().catch((reason) => reason);

    await jest.advanceTimersByTimeAsync(2 * 30_000);

    expect(await error).toMatchObject({ code: 'timeout' });
  });

  test('restarts the command timeout whenever data arrives', async () => {
    const { server, client } = createTestClient();
    server.setResponse('LIST', '215 List follows');
    const groups: unknown[] = [];
    const download = listActiveGroups(client, { onEntries: (entries) => groups.push(...entries) });

    for (const line of ['a.b 1 1 y', 'c.d 1 1 y', '.']) {
      await jest.advanceTimersByTimeAsync(COMMAND_TIMEOUT_MS - 1);
      for (const connection of server.openConnections) connection.write(`${line}\r\n`);
    }
    await download;

    expect(groups).toHaveLength(2);
    expect(server.countCommands('LIST')).toBe(1);
  });

  test('closes an idle connection', async () => {
    const { server, selectGroup } = createTestClient();
    await selectGroup();

    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

    expect(server.openConnections.size).toBe(0);
  });
});

describe('reconnecting', () => {
  test('reuses an open connection', async () => {
    const { network, selectGroup } = createTestClient();

    await Promise.all([selectGroup(), selectGroup()]);

    expect(network.openedEndpoints).toHaveLength(1);
  });

  test('logs in again after the server closed the idle connection', async () => {
    const { server, selectGroup } = createTestClient({ credentials });
    await selectGroup();
    server.dropConnections();

    await expect(selectGroup()).resolves.toMatchObject({ isSelected: true });
    expect(server.countCommands('AUTHINFO PASS')).toBe(2);
  });

  test('reconnects when a reused connection answers 400', async () => {
    const { server, selectGroup } = createTestClient();
    await selectGroup();
    server.setOverride('GROUP', { response: '400 Idle timeout', times: 1 });

    await expect(selectGroup()).resolves.toMatchObject({ isSelected: true });
  });

  test('reconnects once per operation, never without TLS', async () => {
    const { server, network, selectGroup } = createTestClient();
    server.setOverride('GROUP', { fault: 'drop' });

    await expect(selectGroup()).rejects.toMatchObject({ code: 'connectionLost' });
    expect(network.openedEndpoints).toMatchObject([{ useTls: true }, { useTls: true }]);
  });

  test('opens no socket while offline', async () => {
    const { network, selectGroup } = createTestClient();
    network.setState({ isOffline: true });

    await expect(selectGroup()).rejects.toMatchObject({ code: 'offline' });
    expect(network.openedEndpoints).toEqual([]);
  });
});

test('the remainder of a cancelled response does not answer the next command', async () => {
  const { server, client, selectGroup } = createTestClient();
  server.setResponse('LIST', '215 List follows\r\na.b 1 1 y');
  const controller = new AbortController();
  const download = listActiveGroups(client, {
    signal: controller.signal,
    onEntries: () => controller.abort(),
  });
  await expect(download).rejects.toMatchObject({ code: 'cancelled' });

  await expect(selectGroup()).resolves.toEqual({ isSelected: true, range: { low: 1, high: 1 } });
});
