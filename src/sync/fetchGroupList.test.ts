import { createServerContext, type ServerContext } from '../../test/support/testContext';
import { listGroupInfos } from '../database/groupInfos';
import { fetchGroupList } from './fetchGroupList';

const BIG5_BYTES = '\xa4\xa4\xa4\xe5';

async function downloadGroups({ services, server }: ServerContext) {
  await fetchGroupList(services, server.id);
  return listGroupInfos(services.database, { serverId: server.id, filterText: '' });
}

test('reads LIST as name, high, low and status', async () => {
  const context = await createServerContext();
  context.fakeServer.setOverride('LIST', {
    response: '215 ok\r\ncomp.risks 0000000090 0000000007 m\r\n.',
    times: 1,
  });

  expect(await downloadGroups(context)).toMatchObject([
    { name: 'comp.risks', high: 90, low: 7, status: 'm' },
  ]);
});

test('keeps the list when the server has no descriptions', async () => {
  const context = await createServerContext();
  context.fakeServer.spool.addGroup('a.b');
  context.fakeServer.setResponse('LIST NEWSGROUPS', '503 Not available');

  expect(await downloadGroups(context)).toMatchObject([{ name: 'a.b', description: '' }]);
});

test('a reload deletes the groups that the server no longer lists', async () => {
  const context = await createServerContext();
  context.fakeServer.spool.addGroup('a.kept');
  context.fakeServer.spool.addGroup('a.removed');
  await downloadGroups(context);
  context.fakeServer.spool.groups.delete('a.removed');

  expect(await downloadGroups(context)).toMatchObject([{ name: 'a.kept' }]);
});

test("decodes names and descriptions in the server's charset", async () => {
  const context = await createServerContext({ defaultCharset: 'big5' });
  context.fakeServer.spool.addGroup(`hk.${BIG5_BYTES}`, { description: BIG5_BYTES });

  expect(await downloadGroups(context)).toMatchObject([{ name: 'hk.中文', description: '中文' }]);
});

test('GROUP sends the original bytes of a name', async () => {
  const { fakeServer, subscribeGroup, refreshServer } = await createServerContext({
    defaultCharset: 'big5',
  });
  await subscribeGroup(`hk.${BIG5_BYTES}`);

  await refreshServer();

  expect(fakeServer.commands).toContain(`GROUP hk.${BIG5_BYTES}`);
});
