import { act, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../../test/support/renderApp';
import { createEmptyContext } from '../../test/support/testContext';
import { showToastWhilePending } from './Toast';

const SLOW_TASK_MS = 20_000;

async function startSlowTask(): Promise<void> {
  await renderApp(await createEmptyContext());
  const task = new Promise((resolve) => setTimeout(resolve, SLOW_TASK_MS));
  void showToastWhilePending('Deleting…', task);
}

test('a slow task shows its title for as long as it runs', async () => {
  await startSlowTask();
  await advanceTime(500);

  await advanceTime(SLOW_TASK_MS / 2);

  expect(screen.getByText('Deleting…')).toBeOnTheScreen();
});

test('the title of a slow task is hidden when the task settles', async () => {
  await startSlowTask();
  await advanceTime(500);

  await advanceTime(SLOW_TASK_MS);

  expect(screen.queryByText('Deleting…')).not.toBeOnTheScreen();
});

test('a quick task shows no toast', async () => {
  await renderApp(await createEmptyContext());

  await act(() => showToastWhilePending('Deleting…', Promise.resolve()));
  await advanceTime(500);

  expect(screen.queryByText('Deleting…')).not.toBeOnTheScreen();
});
