import { formatMessageId } from '../../test/fakes/formatArticle';
import { createGroupContext } from '../../test/support/testContext';
import { listStoredMessageIds } from '../database/bodies';
import { fetchBodies } from './fetchBodies';
import { getAttachmentDirectory } from './filePaths';
import { unsubscribeGroup } from './unsubscribeGroup';

test('keeps only the bodies and files that another group refers to', async () => {
  const { services, database, adapters, server, subscriptionId, ...context } =
    await createGroupContext([
      { id: 'single' },
      { id: 'crosspost', group: 'example.test,example.other' },
    ]);
  await context.subscribeGroup('example.other');
  await context.refreshServer();
  const messageIds = ['single', 'crosspost'].map(formatMessageId);
  await fetchBodies(services, server.id, messageIds, { role: 'bulk' });
  const filePaths = [1, 2].map((bodyId) => `${getAttachmentDirectory(server.id, bodyId)}/0.png`);
  for (const filePath of filePaths)
    await adapters.cacheFiles.writeFile(filePath, new Uint8Array(1));

  await unsubscribeGroup(services, subscriptionId);

  expect(await listStoredMessageIds(database, server.id, messageIds)).toEqual([messageIds[1]]);
  expect([...adapters.cacheFiles.files.keys()]).toEqual([filePaths[1]]);
});
