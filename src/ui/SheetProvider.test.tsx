import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../test/support/renderApp';
import { createGroupContext } from '../../test/support/testContext';

async function renderGroupMenu() {
  const context = await createGroupContext([{ id: 'a' }]);
  await renderApp(context, `/server/${context.server.id}`);
  await pressButton(/^Options for/);
}

test('an open sheet hides the screen from screen readers', async () => {
  await renderGroupMenu();

  expect(screen.queryByRole('button', { name: 'Browse' })).not.toBeOnTheScreen();
});

test('screen readers reach the screen again once the sheet is closed', async () => {
  await renderGroupMenu();

  await pressButton('Mark group read');

  expect(screen.getByRole('button', { name: 'Browse' })).toBeOnTheScreen();
});
