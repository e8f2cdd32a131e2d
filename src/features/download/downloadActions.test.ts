import { DEFAULT_GROUP, type ArticleFields } from '../../../test/fakes/formatArticle';
import { createGroupContext, createRootArticles } from '../../../test/support/testContext';
import { setReadState } from '../../database/headerFlags';
import { createStore } from '../../store/createStore';
import { updateSettings } from '../../store/settingsSlice';
import { loadBody } from '../headers/bodyActions';
import { refreshSubscriptions } from '../refresh/refreshActions';
import { cancelDownload, downloadUnreadBodies } from './downloadActions';
import { MAX_WINDOW_ARTICLE_COUNT } from './splitIntoWindows';

/** The fake network and SQLite use no timers, so everything that can run has run afterwards. */
function flushMicrotasks(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

async function createDownloadContext(articles: ArticleFields[]) {
  const context = await createGroupContext(articles);
  const { dispatch, getState } = await createStore(context.services);
  const serverId = context.server.id;
  return {
    ...context,
    dispatch,
    serverId,
    getDownload: () => getState().download[serverId],
    downloadGroups: ({ subscriptionIds = [context.subscriptionId], isAutomatic = false } = {}) =>
      dispatch(downloadUnreadBodies({ serverId, subscriptionIds, isAutomatic })),
    listBodyStates: async () => (await context.listHeaders()).map(({ bodyState }) => bodyState),
  };
}

describe('selection', () => {
  test('leaves out read articles', async () => {
    const context = await createDownloadContext(createRootArticles(2));
    const { id } = await context.getHeader('a1');
    await setReadState(context.database, { kind: 'header', id }, true);

    await context.downloadGroups();

    expect(await context.listBodyStates()).toEqual(['none', 'loaded']);
  });

  test('leaves out filtered articles', async () => {
    const context = await createDownloadContext(createRootArticles(2));
    await context.database.runQuery('UPDATE headers SET is_filtered = 1 WHERE article_number = 1');

    await context.downloadGroups();

    expect(await context.listBodyStates()).toEqual(['none', 'loaded']);
  });

  test('requests a crossposted article once', async () => {
    const context = await createDownloadContext([
      { id: 'a', group: `${DEFAULT_GROUP},example.other` },
    ]);
    const otherId = await context.subscribeGroup('example.other');
    await context.refreshServer();

    const download = await context.downloadGroups({
      subscriptionIds: [context.subscriptionId, otherId],
    });

    expect(download).toMatchObject({ totalCount: 1, storedCount: 1 });
    expect(await context.listBodyStates()).toEqual(['loaded', 'loaded']);
  });

  test.each([
    { response: '430 No such article', isAutomatic: false, expectedCount: 1 },
    { response: '403 Internal fault', isAutomatic: true, expectedCount: 1 },
    { response: '403 Internal fault', isAutomatic: false, expectedCount: 2 },
  ])(
    'two runs (automatic: $isAutomatic) send $expectedCount ARTICLE after "$response"',
    async ({ response, isAutomatic, expectedCount }) => {
      const { fakeServer, downloadGroups } = await createDownloadContext([{ id: 'a' }]);
      fakeServer.setResponse('ARTICLE', response);

      await downloadGroups({ isAutomatic });
      await downloadGroups({ isAutomatic });

      expect(fakeServer.countCommands('ARTICLE')).toBe(expectedCount);
    },
  );
});

test('200 bodies take one round trip', async () => {
  const { adapters, downloadGroups } = await createDownloadContext(createRootArticles(200));
  adapters.network.roundTripCount = 0;

  expect(await downloadGroups()).toMatchObject({ storedCount: 200 });
  expect(adapters.network.roundTripCount).toBe(1);
});

test('a run after Cancel requests only what had not arrived', async () => {
  const { fakeServer, dispatch, serverId, downloadGroups } = await createDownloadContext(
    createRootArticles(5),
  );
  fakeServer.setOverride('ARTICLE', { fault: 'stall', skipCount: 3, times: 1 });
  const firstRun = downloadGroups();
  await flushMicrotasks();

  await dispatch(cancelDownload(serverId));

  expect(await firstRun).toMatchObject({ storedCount: 3, failure: { code: 'cancelled' } });
  expect(await downloadGroups()).toMatchObject({ totalCount: 2, storedCount: 2 });
});

test('a request made while Cancel is taking effect is not lost', async () => {
  const context = await createDownloadContext([{ id: 'a' }]);
  void context.downloadGroups();
  void context.dispatch(cancelDownload(context.serverId));

  await context.downloadGroups();
  await flushMicrotasks();

  expect(await context.listBodyStates()).toEqual(['loaded']);
});

test('opening an article does not wait for a stalled download', async () => {
  const context = await createDownloadContext(createRootArticles(2));
  context.fakeServer.setOverride('ARTICLE', { fault: 'stall', times: 1 });
  void context.downloadGroups();
  await flushMicrotasks();

  await context.dispatch(loadBody(await context.getHeader('a1')));

  expect(await context.listBodyStates()).toEqual(['loaded', 'none']);
});

test('a refresh runs between two windows', async () => {
  const context = await createDownloadContext(createRootArticles(MAX_WINDOW_ARTICLE_COUNT + 1));
  const releaseResponse = context.fakeServer.delayResponse('ARTICLE');
  const download = context.downloadGroups();
  await flushMicrotasks();
  const refresh = context.refreshServer();
  await flushMicrotasks();

  releaseResponse();
  await Promise.all([download, refresh]);

  expect(context.fakeServer.commands.slice(-2)).toEqual([
    `GROUP ${DEFAULT_GROUP}`,
    'ARTICLE <a1@example.org>',
  ]);
});

test('a group that is requested during a download joins it', async () => {
  const context = await createDownloadContext([{ id: 'a' }, { id: 'b', group: 'example.other' }]);
  const otherId = await context.subscribeGroup('example.other');
  await context.refreshServer();
  const releaseResponse = context.fakeServer.delayResponse('ARTICLE');
  const download = context.downloadGroups();
  await flushMicrotasks();

  await context.downloadGroups({ subscriptionIds: [otherId] });
  releaseResponse();

  expect(await download).toMatchObject({ totalCount: 2, storedCount: 2 });
});

describe('after a refresh', () => {
  test.each([
    ['never', true, 'none'],
    ['wifi', false, 'none'],
    ['wifi', true, 'loaded'],
    ['always', false, 'loaded'],
  ] as const)(
    'mode %s with isWifi %s gives bodyState %s',
    async (offlineDownloadMode, isWifi, expectedState) => {
      const { adapters, dispatch, serverId, listBodyStates } = await createDownloadContext([
        { id: 'a' },
      ]);
      await dispatch(updateSettings({ offlineDownloadMode }));
      adapters.network.setState({ isWifi });

      await dispatch(refreshSubscriptions({ serverId }));
      await flushMicrotasks();

      expect(await listBodyStates()).toEqual([expectedState]);
    },
  );

  async function startStalledWifiDownload() {
    const context = await createDownloadContext([{ id: 'a' }]);
    await context.dispatch(updateSettings({ offlineDownloadMode: 'wifi' }));
    context.fakeServer.delayResponse('ARTICLE');
    await context.dispatch(refreshSubscriptions({ serverId: context.serverId }));
    await flushMicrotasks();
    return context;
  }

  test('the refresh ends while its download is running', async () => {
    const { getDownload } = await startStalledWifiDownload();

    expect(getDownload()).toMatchObject({ isRunning: true });
  });

  test('leaving Wi-Fi stops the download', async () => {
    const { adapters, getDownload } = await startStalledWifiDownload();

    adapters.network.setState({ isWifi: false });
    await flushMicrotasks();

    expect(getDownload()).toMatchObject({ isRunning: false });
  });

  test('leaving Wi-Fi does not stop a download that the user also requested', async () => {
    const { adapters, getDownload, downloadGroups } = await startStalledWifiDownload();
    await downloadGroups();

    adapters.network.setState({ isWifi: false });
    await flushMicrotasks();

    expect(getDownload()).toMatchObject({ isRunning: true });
  });
});
