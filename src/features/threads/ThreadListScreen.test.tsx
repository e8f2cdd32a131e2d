import { screen, within } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
  renderThreadList,
} from '../../../test/support/renderApp';
import {
  createGroupContext,
  createReplyChain,
  createRootArticles,
} from '../../../test/support/testContext';
import { setReadState } from '../../database/headerFlags';

test.each([
  ['All', 'No messages'],
  ['Unread', 'No unread messages'],
  ['Favourites', 'No favourites'],
])('the empty %s filter shows "%s"', async (filterLabel, expectedTitle) => {
  await renderThreadList(await createGroupContext());

  await pressControl('tab', filterLabel);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('a search without matches shows "No results"', async () => {
  await renderThreadList(await createGroupContext([{ id: 'a' }]));

  await fillField('Search', 'zebra');

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

test('the last filter survives a restart', async () => {
  const context = await createGroupContext();
  await renderThreadList(context);
  await pressControl('tab', 'Unread');
  screen.unmount();

  await renderThreadList(context);

  expect(screen.getByRole('tab', { name: 'Unread' })).toBeSelected();
});

test('indentation stops at 8 levels', async () => {
  await renderThreadList(await createGroupContext(createReplyChain(11)));

  await pressButton(/^Expand thread/);

  const deepestRow = screen.getByRole('button', { name: /level 10$/ });
  expect(within(deepestRow).getAllByTestId('indent-guide')).toHaveLength(8);
});

test('a reply row shows its subject only when the subject changed', async () => {
  await renderThreadList(
    await createGroupContext([
      { id: 'a' },
      { id: 'b', references: ['a'] },
      { id: 'c', references: ['a'], subject: 'New topic' },
    ]),
  );

  await pressButton(/^Expand thread/);

  expect(screen.getByText('New topic')).toBeOnTheScreen();
  expect(screen.queryByText('Re: Subject a')).not.toBeOnTheScreen();
});

test('Undo restores exactly the headers that Mark group read changed', async () => {
  const context = await createGroupContext(createRootArticles(3));
  await setReadState(
    context.database,
    { kind: 'header', id: (await context.getHeader('a2')).id },
    true,
  );
  await renderThreadList(context);

  await pressButton('Mark group read');
  await pressButton('Undo');

  expect((await context.listHeaders()).map(({ isRead }) => isRead)).toEqual([false, true, false]);
});

test('Load older messages fetches the skipped headers', async () => {
  await renderThreadList(await createGroupContext(createReplyChain(60), { maxFetch: 50 }));

  await pressButton('Load older messages');

  expect(screen.getByText(/^60 unread/)).toBeOnTheScreen();
});
