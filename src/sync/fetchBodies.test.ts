import { formatMessageId } from '../../test/fakes/formatArticle';
import { createGroupContext } from '../../test/support/testContext';
import { MAX_ARTICLE_BYTES } from '../primitives/limits';
import { fetchBodies } from './fetchBodies';

test.each(['423', '430'])('a %s response sets bodyState to missing', async (code) => {
  const { services, server, fakeServer, getHeader } = await createGroupContext([{ id: 'a' }]);
  fakeServer.setResponse('ARTICLE', `${code} No such article`);

  await fetchBodies(services, server.id, [formatMessageId('a')], { role: 'interactive' });

  expect(await getHeader('a')).toMatchObject({ bodyState: 'missing' });
});

test('refuses an oversized article and stores the next one', async () => {
  const body = `${'x'.repeat(1023)}\n`.repeat(MAX_ARTICLE_BYTES / 1024);
  const { services, server, listHeaders } = await createGroupContext([
    { id: 'a', body },
    { id: 'b' },
  ]);

  await fetchBodies(services, server.id, ['a', 'b'].map(formatMessageId), { role: 'bulk' });

  expect(await listHeaders()).toMatchObject([{ bodyState: 'error' }, { bodyState: 'loaded' }]);
});
