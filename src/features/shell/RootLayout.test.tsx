import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'react-native';
import { flushUpdates, pressButton, renderApp } from '../../../test/support/renderApp';
import { createEmptyContext } from '../../../test/support/testContext';
import { SETTINGS_STORAGE_KEY } from '../../store/settingsSlice';

jest.mock('expo-splash-screen');
jest.mock('./NotFoundScreen', () => ({
  NotFoundScreen() {
    throw new Error('Render failure');
  },
}));

beforeEach(() => jest.mocked(hideSplashScreen).mockClear());

describe('the splash screen', () => {
  test('stays while the database opens', async () => {
    const { adapters } = await createEmptyContext();

    await renderApp({ adapters: { ...adapters, openDatabase: () => new Promise(() => {}) } });

    expect(hideSplashScreen).not.toHaveBeenCalled();
  });

  test('hides when the app has started', async () => {
    await renderApp(await createEmptyContext());

    expect(hideSplashScreen).toHaveBeenCalled();
  });

  test('hides when the database fails to open', async () => {
    const { adapters } = await createEmptyContext();
    const openDatabase = () => Promise.reject(new Error('file is not a database'));

    await renderApp({ adapters: { ...adapters, openDatabase } });

    expect(hideSplashScreen).toHaveBeenCalled();
  });
});

describe('with the dark appearance setting', () => {
  async function renderDarkApp() {
    const { adapters } = await createEmptyContext();
    await adapters.settingsStorage.setItem(SETTINGS_STORAGE_KEY, '{"appearance":"dark"}');
    await renderApp({ adapters });
    return adapters;
  }

  test('the status bar has light content', async () => {
    await renderDarkApp();

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  test("the system's views are dark", async () => {
    const adapters = await renderDarkApp();

    expect(adapters.setAppearance).toHaveBeenLastCalledWith('dark');
  });
});

describe('after a screen throws', () => {
  let consoleErrorSpy: jest.SpyInstance;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
    await renderApp(await createEmptyContext());
    act(() => router.push('/missing-route'));
    await flushUpdates();
  });

  afterEach(() => consoleErrorSpy.mockRestore());

  test('the fallback screen appears', () => {
    expect(screen.getByText('This screen stopped working')).toBeVisible();
  });

  test('Restart opens the first screen', async () => {
    await pressButton('Restart');

    expect(screen.getByText('No servers yet')).toBeVisible();
  });
});
