import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { listServers } from '../../src/database/servers';
import { fillField, flushUpdates, pressButton, renderApp } from '../support/renderApp';
import { createGroupContext } from '../support/testContext';

async function renderServerMenu() {
  const context = await createGroupContext();
  const app = await renderApp(context);
  await pressButton(new RegExp(`^${context.server.name}`));
  await pressButton('Server options');
  return { ...context, app };
}

async function pressSystemBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

/** While a Modal is open, Android sends the back button to it and not to BackHandler. */
async function pressSystemBackInDialog() {
  fireEvent(screen.getByRole('button', { name: 'Cancel' }), 'requestClose');
  await flushUpdates();
}

test('back closes a sheet and stays on the screen', async () => {
  const { app, server } = await renderServerMenu();

  await pressSystemBack();

  expect(screen.queryByText('Export .newsrc')).not.toBeOnTheScreen();
  expect(app.getPathname()).toBe(`/server/${server.id}`);
});

test('back leaves the screen once its sheet is closed', async () => {
  const { app } = await renderServerMenu();
  await pressSystemBack();

  await pressSystemBack();

  expect(app.getPathname()).toBe('/');
});

test('back cancels a dialog', async () => {
  const { database } = await renderServerMenu();
  await pressButton('Delete');

  await pressSystemBackInDialog();

  expect(screen.queryByText('Delete server')).not.toBeOnTheScreen();
  expect(await listServers(database)).toHaveLength(1);
});

test('back asks before it discards an edited form', async () => {
  await renderServerMenu();
  await pressButton('Edit');
  await fillField('Name', 'Renamed');

  await pressSystemBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
