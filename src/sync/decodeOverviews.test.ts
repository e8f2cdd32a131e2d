import { DEFAULT_GROUP } from '../../test/fakes/formatArticle';
import { createGroupContext } from '../../test/support/testContext';

async function storeOverviewLines(lines: string[]) {
  const { fakeServer, refreshServer, listHeaders } = await createGroupContext();
  fakeServer.setResponse('GROUP', `211 9 1 9 ${DEFAULT_GROUP}`);
  fakeServer.setResponse('OVER', ['224 Overview follows', ...lines, '.'].join('\r\n'));
  await refreshServer();
  return listHeaders();
}

test('accepts article numbers above 2^32', async () => {
  const { fakeServer, addArticles, refreshServer, listHeaders } = await createGroupContext();
  fakeServer.spool.addGroup(DEFAULT_GROUP, { nextNumber: 2 ** 33 });
  addArticles([{ id: 'a' }]);

  await refreshServer();

  expect(await listHeaders()).toMatchObject([{ articleNumber: 2 ** 33 }]);
});

test('accepts empty size fields followed by Xref', async () => {
  const headers = await storeOverviewLines(['1\tHello\tAna\t\t<a@b>\t\t\t\tXref: host a.b:1']);

  expect(headers).toMatchObject([{ subject: 'Hello', byteCount: 0, lineCount: 0 }]);
});

test('skips a malformed row and stores the rest', async () => {
  const headers = await storeOverviewLines([
    '1\tA\tAna\t\t<a@b>\t\t1\t1',
    'malformed',
    '3\tC\tAna\t\t<c@b>\t\t1\t1',
  ]);

  expect(headers).toMatchObject([{ subject: 'A' }, { subject: 'C' }]);
});

test.each(['yesterday', '1 Jan 2999 00:00 GMT'])(
  'dates an article with Date "%s" at the fetch',
  async (date) => {
    const startTime = Date.now();

    const header = await (await createGroupContext([{ id: 'a', date }])).getHeader('a');

    expect(header.date).toBeGreaterThanOrEqual(startTime);
    expect(header.date).toBeLessThanOrEqual(Date.now());
  },
);
