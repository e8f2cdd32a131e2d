import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import {
  createGroupContext,
  createRootArticles,
  createServerContext,
  type ServerContext,
} from '../../../test/support/testContext';
import type { PickedDocument } from '../../adapters/types';
import { listSubscriptions } from '../../database/subscriptions';
import { convertToBytes, convertToByteString } from '../../primitives/byteString';
import { MAX_NEWSRC_BYTES } from '../../primitives/limits';

function createDocument(text: string): PickedDocument {
  return { name: 'newsrc', size: text.length, readBytes: async () => convertToBytes(text) };
}

async function pressServerMenuItem(context: ServerContext, label: string) {
  await renderApp(context, `/server/${context.server.id}`);
  await pressButton('Server options');
  await pressButton(label);
}

async function pickFile(context: ServerContext, file: PickedDocument | null) {
  context.adapters.pickDocument.mockResolvedValue(file);
  await pressServerMenuItem(context, 'Import .newsrc');
  await pressButton('Choose file');
}

test('the preview lists the new groups without subscribing', async () => {
  const context = await createServerContext();

  await pickFile(context, createDocument('example.test: 1-2\nexample.other! 1'));

  expect(screen.getByText('Subscribes to 1 new group')).toBeOnTheScreen();
  // A zero-width space lets the name wrap after its dot.
  expect(screen.getByText('example.\u200btest')).toBeOnTheScreen();
  expect(await listSubscriptions(context.database, context.server.id)).toEqual([]);
});

test('Import returns to Groups, which shows the refreshed unread count', async () => {
  const context = await createServerContext();
  context.addArticles(createRootArticles(5));
  await pickFile(context, createDocument('example.test: 1-2'));

  await pressButton('Import');

  expect(screen.getByRole('button', { name: 'example.test · 3 unread' })).toBeOnTheScreen();
});

test.each([
  ['an invalid line', 'example.test: 1\nDear Ana', 'Cannot read line 2 of newsrc'],
  ['UTF-16 text', '\xff\xfea\0:\0', /save it as UTF-8/],
  ['no subscribed group', 'example.test! 1', 'No groups to import'],
])('a file with %s is explained', async (_description, text, expectedText) => {
  await pickFile(await createServerContext(), createDocument(text));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a file over the size limit is refused without being read', async () => {
  const readBytes = jest.fn();

  await pickFile(await createServerContext(), {
    name: 'video',
    size: MAX_NEWSRC_BYTES + 1,
    readBytes,
  });

  expect(screen.getByText('File too large')).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

test('cancelling the picker keeps the prompt', async () => {
  await pickFile(await createServerContext(), null);

  expect(screen.getByText('Bring your groups with you')).toBeOnTheScreen();
});

test('Export shares a file that lists the subscriptions', async () => {
  const context = await createGroupContext([{ id: 'a' }]);
  const { cacheFiles, sharing } = context.adapters;

  await pressServerMenuItem(context, 'Export .newsrc');

  const path = `servers/${context.server.id}/${context.server.host}.newsrc`;
  expect(sharing.shareFile).toHaveBeenCalledWith(`file:///${path}`, 'text/plain');
  expect(convertToByteString(await cacheFiles.readFile(path))).toBe('example.test:\n');
});

test('Export without a subscription says so', async () => {
  await pressServerMenuItem(await createServerContext(), 'Export .newsrc');

  expect(screen.getByText('No groups to export')).toBeOnTheScreen();
});
