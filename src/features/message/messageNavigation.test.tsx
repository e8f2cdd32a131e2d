import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  pressButton,
  pressControl,
  renderMessage,
  renderThreadList,
  swipeElement,
} from '../../../test/support/renderApp';
import { runAccessibilityAction } from '../../../test/support/runAccessibilityAction';
import { createGroupContext } from '../../../test/support/testContext';

// The display order is a, a2, b, b2, c.
const ARTICLES = [
  { id: 'c' },
  { id: 'b' },
  { id: 'b2', references: ['b'] },
  { id: 'a' },
  { id: 'a2', references: ['a'] },
];

test.each([
  ['b', 'Next message', 'b2'],
  ['b2', 'Next message', 'c'],
  ['b', 'Previous message', 'a2'],
  ['b', 'Next thread', 'c'],
  ['b2', 'Previous thread', 'a'],
  ['c', 'Next unread', 'a'],
])('from %s, %s opens %s', async (startId, buttonName, expectedId) => {
  await renderMessage(await createGroupContext(ARTICLES), startId);

  await pressButton(buttonName);

  expect(screen.getByText(`Body of ${expectedId}`)).toBeOnTheScreen();
});

test.each([
  ['a', 'Previous message'],
  ['c', 'Next message'],
])('on %s, %s is disabled', async (articleId, buttonName) => {
  await renderMessage(await createGroupContext(ARTICLES), articleId);

  expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
});

test('the header offers its swipe as an accessibility action', async () => {
  await renderMessage(await createGroupContext(ARTICLES), 'a');

  await runAccessibilityAction(/^Show details/, 'Next message');

  expect(screen.getByText('Body of a2')).toBeOnTheScreen();
});

test('a move announces the sender and the subject', async () => {
  await renderMessage(await createGroupContext(ARTICLES), 'a');

  await pressButton('Next thread');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Ana. Subject b');
});

test('the swipe hint ends with the first swipe', async () => {
  await renderMessage(await createGroupContext(ARTICLES), 'a');
  expect(screen.getByText(/^Swipe the header/)).toBeOnTheScreen();

  await swipeElement('swipe-header-card', 'left');

  expect(screen.queryByText(/^Swipe the header/)).not.toBeOnTheScreen();
});

test('Next unread skips a thread that was marked read', async () => {
  await renderMessage(await createGroupContext(ARTICLES), 'a');

  await pressButton('Mark thread read');
  await pressButton('Next unread');

  expect(screen.getByText('Body of b')).toBeOnTheScreen();
});

test('Next unread continues into the next group', async () => {
  const context = await createGroupContext([{ id: 'a' }]);
  context.addArticles([{ id: 'other', group: 'example.other' }]);
  await context.subscribeGroup('example.other');
  await context.refreshServer();
  await renderMessage(context, 'a');

  await pressButton('Next unread');

  expect(screen.getByText('Body of other')).toBeOnTheScreen();
});

test('under the Unread filter, Previous returns to a thread that has since been read', async () => {
  await renderThreadList(await createGroupContext([{ id: 'second' }, { id: 'first' }]));
  await pressControl('tab', 'Unread');
  await pressButton(/^Subject first/);

  await pressButton('Next message');
  await pressButton('Previous message');

  expect(screen.getByText('Body of first')).toBeOnTheScreen();
});

test.each(['Next message', 'Next thread', 'Next unread'])(
  '%s reports a database error',
  async (buttonName) => {
    const context = await createGroupContext(ARTICLES);
    await renderMessage(context, 'a2');
    await context.database.runQuery('ALTER TABLE threads RENAME TO unavailable');

    await pressButton(buttonName);

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  },
);
