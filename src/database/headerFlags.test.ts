import { createGroupContext } from '../../test/support/testContext';
import { setReadState } from './headerFlags';

const CROSSPOST = { id: 'a', group: 'example.test,example.other' };

test('reading a crosspost reads it in every group', async () => {
  const { database, subscriptionId, ...context } = await createGroupContext([CROSSPOST]);
  await context.subscribeGroup('example.other');
  await context.refreshServer();

  await setReadState(database, { kind: 'group', id: subscriptionId }, true);

  expect(await context.listHeaders()).toMatchObject([{ isRead: true }, { isRead: true }]);
});

test('a read crosspost arrives read in another group', async () => {
  const { database, subscriptionId, ...context } = await createGroupContext([CROSSPOST]);
  await setReadState(database, { kind: 'group', id: subscriptionId }, true);

  await context.subscribeGroup('example.other');
  await context.refreshServer();

  expect(await context.listHeaders()).toMatchObject([{ isRead: true }, { isRead: true }]);
});

test('an article with the from-address of the server is own, in any letter case', async () => {
  const { listHeaders } = await createGroupContext([
    { id: 'a', from: 'READER@example.org' },
    { id: 'b' },
  ]);

  expect(await listHeaders()).toMatchObject([{ isOwn: true }, { isOwn: false }]);
});
