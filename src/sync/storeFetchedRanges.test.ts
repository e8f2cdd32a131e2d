import { DEFAULT_GROUP } from '../../test/fakes/formatArticle';
import { createGroupContext } from '../../test/support/testContext';
import { getSubscription } from '../database/subscriptions';
import { changeGroupCharset } from './changeGroupCharset';
import { fetchHeaders } from './fetchHeaders';

test('threads each copy of a crossposted reply under the parent in its own group', async () => {
  const { addArticles, subscribeGroup, refreshServer, listHeaders } = await createGroupContext();
  const groupNames = [DEFAULT_GROUP, 'group.second', 'group.third'];
  const group = groupNames.join();
  addArticles([
    { id: 'parent', group },
    { id: 'reply', group, references: ['parent'] },
  ]);
  for (const groupName of groupNames) await subscribeGroup(groupName);

  await refreshServer();

  const headers = await listHeaders();
  const parents = headers.filter(({ depth }) => depth === 0);
  expect(parents).toHaveLength(3);
  expect(headers.filter(({ depth }) => depth === 1)).toMatchObject(
    parents.map(({ id, subscriptionId }) => ({ parentId: id, subscriptionId })),
  );
});

test('stores headers in a charset that was chosen after their fetch began', async () => {
  const { services, database, server, subscriptionId, addArticles, getHeader } =
    await createGroupContext();
  addArticles([{ id: 'a', subject: 'Café' }]);
  const client = services.connections.getClient(server.id, 'bulk');
  const subscription = await getSubscription(database, subscriptionId);
  await changeGroupCharset(services, subscriptionId, 'iso-8859-1');

  await fetchHeaders(database, client, [{ subscription, ranges: [{ low: 1, high: 1 }] }]);

  expect(await getHeader('a')).toMatchObject({ subject: 'CafÃ©' });
});
