import { act, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../../test/support/renderApp';
import { createEmptyContext } from '../../test/support/testContext';
import { showToastWhilePending } from './Toast';

test('a slow task shows its title until it settles', async () => {
  await renderApp(await createEmptyContext());
  void showToastWhilePending('Deleting…', new Promise((resolve) => setTimeout(resolve, 1000)));

  await advanceTime(500);
  expect(screen.getByText('Deleting…')).toBeOnTheScreen();

  await advanceTime(500);
  expect(screen.queryByText('Deleting…')).not.toBeOnTheScreen();
});

test('a quick task shows no toast', async () => {
  await renderApp(await createEmptyContext());

  await act(() => showToastWhilePending('Deleting…', Promise.resolve()));
  await advanceTime(500);

  expect(screen.queryByText('Deleting…')).not.toBeOnTheScreen();
});
