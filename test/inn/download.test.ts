import { startLatencyProxy } from '../../dev/inn/startLatencyProxy';
import { downloadUnreadBodies } from '../../src/features/download/downloadActions';
import { createStore } from '../../src/store/createStore';
import { formatArticle } from '../fakes/formatArticle';
import { createRootArticles } from '../support/testContext';
import { createInnContext, inn } from './support/innContext';

const ROUND_TRIP_MS = 100;
const GROUP_NAMES = Array.from({ length: 10 }, (_, index) => `example.group${index}`);
const BODY = 'A line of the length that most newsreaders wrap their paragraphs at.\n'.repeat(60);

let proxy: Awaited<ReturnType<typeof startLatencyProxy>>;

beforeAll(async () => {
  inn.addGroups(GROUP_NAMES.map((name) => ({ name })));
  await inn.addArticles(
    GROUP_NAMES.flatMap((group) =>
      createRootArticles(20, `${group}.`).map(({ id }) => formatArticle({ id, group, body: BODY })),
    ),
  );
  proxy = await startLatencyProxy(inn.endpoints.anonymous.port, ROUND_TRIP_MS);
});

afterAll(() => proxy.close());

test('200 bodies from 10 groups take one round trip on an open connection', async () => {
  const { services, server, subscribeGroup, refreshServer } = await createInnContext(
    proxy.endpoint,
  );
  const subscriptionIds = await Promise.all(GROUP_NAMES.map(subscribeGroup));
  await refreshServer();
  const { dispatch } = await createStore(services);
  proxy.statistics.roundTripCount = 0;

  const download = await dispatch(downloadUnreadBodies({ serverId: server.id, subscriptionIds }));

  expect(download).toMatchObject({ storedCount: 200 });
  expect(proxy.statistics.roundTripCount).toBe(1);
});
