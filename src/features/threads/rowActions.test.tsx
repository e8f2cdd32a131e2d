import { fireEvent, screen } from '@testing-library/react-native';
import {
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  renderThreadList,
} from '../../../test/support/renderApp';
import { runAccessibilityAction } from '../../../test/support/runAccessibilityAction';
import { createGroupContext } from '../../../test/support/testContext';
import { setFavourite, setWatched } from '../../database/headerFlags';

const ARTICLES = [
  { id: 'a' },
  { id: 'b', references: ['a'], from: 'Bo <bo@example.org>' },
  { id: 'c', references: ['a', 'b'], from: 'Chidi <chidi@example.org>' },
];
const THREAD_ROW = /^Subject a/;

test('a long press opens a menu from which the thread can be watched', async () => {
  await renderThreadList(await createGroupContext(ARTICLES));

  fireEvent(screen.getByRole('button', { name: THREAD_ROW }), 'longPress');
  await flushUpdates();
  await pressButton('Watch');

  expect(screen.getByRole('button', { name: /watched$/ })).toBeOnTheScreen();
});

test('a row in the list of watched threads names its group', async () => {
  const context = await createGroupContext(ARTICLES);
  await setWatched(context.database, (await context.getHeader('a')).id, true);
  await renderApp(context, '/inbox');

  await pressControl('tab', /^Watched/);

  expect(screen.getByRole('button', { name: THREAD_ROW })).toHaveTextContent(/example\.test/);
});

test('Read as conversation opens the conversation of the thread', async () => {
  const context = await createGroupContext(ARTICLES);
  const app = await renderThreadList(context);

  await runAccessibilityAction(THREAD_ROW, 'Read as conversation');

  expect(app.getPathname()).toBe(`/conversation/${(await context.getHeader('a')).id}`);
});

test('Mark read marks the whole thread', async () => {
  await renderThreadList(await createGroupContext(ARTICLES));

  await runAccessibilityAction(THREAD_ROW, 'Mark read');

  expect(screen.getByText(/^All read/)).toBeOnTheScreen();
});

test('a read thread offers Mark unread', async () => {
  await renderThreadList(await createGroupContext(ARTICLES));
  await runAccessibilityAction(THREAD_ROW, 'Mark read');

  await runAccessibilityAction(THREAD_ROW, 'Mark unread');

  expect(screen.getByText(/^3 unread/)).toBeOnTheScreen();
});

test.each([
  ['Mute thread', '3 muted messages'],
  ['Mute sender', '1 muted message'],
  ['Mute subject', '3 muted messages'],
])('after %s the list says "%s"', async (actionName, expectedText) => {
  await renderThreadList(await createGroupContext(ARTICLES));

  await runAccessibilityAction(THREAD_ROW, actionName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a group whose headers are all filtered says so', async () => {
  await renderThreadList(await createGroupContext(ARTICLES));

  await runAccessibilityAction(THREAD_ROW, 'Mute thread');

  expect(screen.getByText(/^Everything here is muted/)).toBeOnTheScreen();
});

test('Undo restores a filtered thread', async () => {
  await renderThreadList(await createGroupContext(ARTICLES));
  await runAccessibilityAction(THREAD_ROW, 'Mute thread');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: THREAD_ROW })).toBeOnTheScreen();
});

describe('Mute sender on a reply', () => {
  beforeEach(async () => {
    await renderThreadList(await createGroupContext(ARTICLES));
    await pressButton(/^Expand thread/);
    await runAccessibilityAction(/· Bo ·/, 'Mute sender');
  });

  test('hides that reply', () => {
    expect(screen.queryByText('Bo')).not.toBeOnTheScreen();
  });

  test('keeps the reply to it, with a note', () => {
    expect(screen.getByRole('button', { name: /Chidi/ })).toHaveTextContent(
      /Reply to a muted message/,
    );
  });
});

test('Show lists the filtered headers', async () => {
  await renderThreadList(await createGroupContext(ARTICLES));
  await runAccessibilityAction(THREAD_ROW, 'Mute thread');

  await pressButton('Show 3 muted messages');

  expect(screen.getAllByRole('button', { name: /Subject a/ })).toHaveLength(3);
});

test('the empty list of filtered headers shows "No muted messages"', async () => {
  const context = await createGroupContext(ARTICLES);

  await renderApp(context, `/muted/${context.subscriptionId}`);

  expect(screen.getByText('No muted messages')).toBeOnTheScreen();
});

test('a filtered favourite stays under Favourites', async () => {
  const context = await createGroupContext(ARTICLES);
  await setFavourite(context.database, (await context.getHeader('b')).id, true);
  await renderThreadList(context);
  await runAccessibilityAction(THREAD_ROW, 'Mute thread');

  await pressControl('tab', 'Favourites');

  expect(screen.getByText('Bo')).toBeOnTheScreen();
});
