import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, pressButton, renderThreadList } from '../../../test/support/renderApp';
import { runAccessibilityAction } from '../../../test/support/runAccessibilityAction';
import { createGroupContext } from '../../../test/support/testContext';
import type { ArticleHeader } from '../../database/headers';
import * as availability from '../download/useIsUnavailable';

const ARTICLES = [
  { id: 'a' },
  { id: 'b' },
  { id: 'c' },
  { id: 'c1', references: ['c'], subject: 'First reply' },
  { id: 'c2', references: ['c'], subject: 'Second reply' },
];

/** Returns the subject of a row for each of its renders. Unlike other calls, a hook runs in each. */
async function listRowRenders(performAction: () => Promise<void>): Promise<string[]> {
  const rowHook = jest.spyOn(availability, 'useIsUnavailable');
  await performAction();
  const subjects = rowHook.mock.calls.map(([header]) => (header as ArticleHeader).subject);
  rowHook.mockRestore();
  return subjects.sort();
}

test('marking one article read renders only its row', async () => {
  await renderThreadList(await createGroupContext(ARTICLES));

  const renders = await listRowRenders(() => runAccessibilityAction(/^Subject b/, 'Mark read'));

  expect(renders).toEqual(['Subject b']);
});

test('marking a reply read renders only its row and the row of its thread', async () => {
  await renderThreadList(await createGroupContext(ARTICLES));
  await pressButton(/^Expand thread/);

  const renders = await listRowRenders(() => runAccessibilityAction(/^First reply/, 'Mark read'));

  expect(renders).toEqual(['First reply', 'Subject c']);
});

test('expanding a thread renders no row of another thread', async () => {
  await renderThreadList(await createGroupContext(ARTICLES));

  const renders = await listRowRenders(() => pressButton(/^Expand thread/));

  expect(renders).toEqual(['First reply', 'Second reply', 'Subject c']);
});

test('a double tap on a row pushes one screen', async () => {
  const context = await createGroupContext(ARTICLES);
  const app = await renderThreadList(context);
  const row = screen.getByRole('button', { name: /^Subject a/ });

  fireEvent.press(row);
  fireEvent.press(row);
  await flushUpdates();
  await pressButton('Back');

  expect(app.getPathname()).toBe(`/group/${context.subscriptionId}`);
});
