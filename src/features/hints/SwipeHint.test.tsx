import { screen } from '@testing-library/react-native';
import { pressButton, renderThreadList, swipeElement } from '../../../test/support/renderApp';
import { createGroupContext, createReplyChain } from '../../../test/support/testContext';

const HINT_TEXT = /^Swipe a thread/;

async function renderThread() {
  const context = await createGroupContext(createReplyChain(2));
  await renderThreadList(context);
  const { id } = await context.getHeader('a1');
  return { ...context, swipeThread: () => swipeElement(`swipe-row-${id}`, 'left') };
}

test('Got it hides the hint', async () => {
  await renderThread();

  await pressButton('Got it');

  expect(screen.queryByText(HINT_TEXT)).not.toBeOnTheScreen();
});

test('a dismissed hint does not return after a restart', async () => {
  const context = await renderThread();
  await pressButton('Got it');
  screen.unmount();

  await renderThreadList(context);

  expect(screen.queryByText(HINT_TEXT)).not.toBeOnTheScreen();
});

test('a swipe leaves the mounted hint in the layout', async () => {
  const { swipeThread } = await renderThread();

  await swipeThread();

  expect(screen.getByText(HINT_TEXT)).toBeOnTheScreen();
});

test('a swipe dismisses the hint for later visits', async () => {
  const context = await renderThread();
  await context.swipeThread();
  screen.unmount();

  await renderThreadList(context);

  expect(screen.queryByText(HINT_TEXT)).not.toBeOnTheScreen();
});

test('a list without replies shows no hint', async () => {
  await renderThreadList(await createGroupContext([{ id: 'a' }]));

  expect(screen.queryByText(HINT_TEXT)).not.toBeOnTheScreen();
});
