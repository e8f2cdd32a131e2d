import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderMessage } from '../../../test/support/renderApp';
import { createGroupContext } from '../../../test/support/testContext';
import { TEST_SERVER_SETTINGS } from '../../../test/support/testServerSettings';
import { listSubscriptions } from '../../database/subscriptions';

/** Shows an article that consists of `url`. The article "cached" has the number 1. */
async function renderLink(url: string) {
  const context = await createGroupContext([{ id: 'cached' }, { id: 'a', body: url }]);
  context.addArticles([{ id: 'uncached' }, { id: 'elsewhere', group: 'example.other' }]);
  await renderMessage(context, 'a');
  return { ...context, pressLink: () => pressControl('link', url) };
}

test('a web link opens outside the app', async () => {
  const { adapters, pressLink } = await renderLink('https://example.org/page');

  await pressLink();

  expect(adapters.sharing.openUrl).toHaveBeenCalledWith('https://example.org/page');
});

test('a link that no app handles shows a toast', async () => {
  const { adapters, pressLink } = await renderLink('mailto:ana@example.org');
  adapters.sharing.openUrl.mockRejectedValue(new Error('No activity found'));

  await pressLink();

  expect(screen.getByText('Cannot open this link')).toBeOnTheScreen();
});

test.each([
  ['news:cached@example.org', 'cached'],
  ['news:uncached@example.org', 'uncached'],
  [`nntp://${TEST_SERVER_SETTINGS.host}/example.test/1`, 'cached'],
])('%s opens the article in the app', async (url, expectedId) => {
  const { pressLink } = await renderLink(url);

  await pressLink();

  expect(screen.getByText(`Body of ${expectedId}`)).toBeOnTheScreen();
});

test('an uncached article number is resolved with STAT', async () => {
  const { fakeServer, pressLink } = await renderLink(
    `nntp://${TEST_SERVER_SETTINGS.host}/example.test/3`,
  );
  fakeServer.setOverride('STAT', { response: '223 3 <uncached@example.org>' });

  await pressLink();

  expect(screen.getByText('Body of uncached')).toBeOnTheScreen();
});

test('a link to another group subscribes to nothing when the user declines', async () => {
  const { database, server, pressLink } = await renderLink('news:example.other');

  await pressLink();
  await pressButton('Cancel');

  expect(await listSubscriptions(database, server.id)).toHaveLength(1);
});

test('an article of another group opens after the user agrees to subscribe', async () => {
  const { pressLink } = await renderLink('news:elsewhere@example.org');

  await pressLink();
  await pressButton('Subscribe');

  expect(screen.getByText('Body of elsewhere')).toBeOnTheScreen();
});

test('a link to an unknown server asks first and opens no connection', async () => {
  const { adapters, pressLink } = await renderLink('news://other.example.org/example.test');

  await pressLink();

  expect(screen.getByRole('heading', { name: 'Link to another server' })).toBeOnTheScreen();
  expect(adapters.network.openedEndpoints.map(({ host }) => host)).not.toContain(
    'other.example.org',
  );
});
