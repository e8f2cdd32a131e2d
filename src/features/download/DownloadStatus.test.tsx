import { screen } from '@testing-library/react-native';
import {
  flushUpdates,
  pressButton,
  renderApp,
  renderThreadList,
} from '../../../test/support/renderApp';
import { createGroupContext, createRootArticles } from '../../../test/support/testContext';
import { fetchBodies } from '../../sync/fetchBodies';

const DOWNLOAD_ALL = 'Download all groups for offline';

async function renderGroups() {
  const context = await createGroupContext(createRootArticles(3));
  await renderApp(context);
  await pressButton(/^Example News/);
  return context;
}

test("a group's menu downloads its articles", async () => {
  await renderGroups();

  await pressButton('Options for example.test');
  await pressButton('Download for offline');

  expect(screen.getByText('3 messages downloaded')).toBeOnTheScreen();
});

test('a second download has nothing to do', async () => {
  await renderGroups();
  await pressButton(DOWNLOAD_ALL);

  await pressButton(DOWNLOAD_ALL);

  expect(screen.getByText('Nothing to download')).toBeOnTheScreen();
});

test('the result counts the articles that the server no longer has', async () => {
  const { fakeServer } = await renderGroups();
  fakeServer.setResponse('ARTICLE <a3@', '430 No such article');

  await pressButton(DOWNLOAD_ALL);

  expect(
    screen.getByText('2 of 3 messages downloaded · 1 no longer on the server'),
  ).toBeOnTheScreen();
});

test('the progress counts the bodies that have arrived', async () => {
  const { fakeServer } = await renderGroups();
  fakeServer.delayResponse('ARTICLE <a3@');

  await pressButton(DOWNLOAD_ALL);

  expect(screen.getByRole('progressbar', { name: 'Downloading… 2 of 3' })).toBeOnTheScreen();
});

test('Cancel replaces the progress with what was kept', async () => {
  const { fakeServer } = await renderGroups();
  fakeServer.delayResponse('ARTICLE <a3@');
  await pressButton(DOWNLOAD_ALL);

  await pressButton('Cancel');

  expect(screen.getByText('2 of 3 messages downloaded')).toBeOnTheScreen();
});

test('Try again continues after a lost connection', async () => {
  const { fakeServer } = await renderGroups();
  fakeServer.setOverride('ARTICLE <a3@', { fault: 'drop', times: 2 });
  await pressButton(DOWNLOAD_ALL);

  await pressButton('Try again');

  expect(screen.getByText('1 message downloaded')).toBeOnTheScreen();
});

test('the download continues after the screen is left', async () => {
  const { fakeServer } = await renderGroups();
  const releaseResponse = fakeServer.delayResponse('ARTICLE');
  await pressButton(DOWNLOAD_ALL);
  await pressButton('Back');

  releaseResponse();
  await flushUpdates();

  expect(screen.getByText('3 messages downloaded')).toBeOnTheScreen();
});

test.each([
  [true, 2],
  [false, 0],
])('with isOffline %s, %d rows are labelled "Not downloaded"', async (isOffline, expectedCount) => {
  const context = await createGroupContext(createRootArticles(3));
  await fetchBodies(context.services, context.server.id, ['<a1@example.org>'], { role: 'bulk' });
  context.adapters.network.setState({ isOffline });

  await renderThreadList(context);

  expect(screen.queryAllByRole('button', { name: /Not downloaded$/ })).toHaveLength(expectedCount);
});
