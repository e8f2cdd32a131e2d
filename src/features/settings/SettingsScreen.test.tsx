import { screen } from '@testing-library/react-native';
import packageManifest from '../../../package.json';
import { pressButton, pressControl, renderApp } from '../../../test/support/renderApp';
import { createEmptyContext } from '../../../test/support/testContext';
import { loadSettings } from '../../store/settingsSlice';
import { colorSchemes, textVariants } from '../../ui/tokens';

const SAMPLE_TEXT = /^This is how a message will look/;

async function renderSettings() {
  const context = await createEmptyContext();
  await renderApp(context);
  await pressControl('tab', 'Settings');
  return context;
}

test.each([
  ['tab', 'Dark', { appearance: 'dark' }],
  ['button', 'Smaller text', { textScale: 0.85 }],
  ['switch', 'Reflow text', { isReflowEnabled: false }],
  ['tab', 'On Wi-Fi', { offlineDownloadMode: 'wifi' }],
])('the %s "%s" saves %j', async (role, name, expectedSettings) => {
  const { adapters } = await renderSettings();

  await pressControl(role, name);

  expect(await loadSettings(adapters.settingsStorage)).toMatchObject(expectedSettings);
});

test('the appearance applies at once', async () => {
  await renderSettings();

  await pressControl('tab', 'Dark');

  expect(screen.getByText(SAMPLE_TEXT)).toHaveStyle({ color: colorSchemes.dark.text });
});

test('the sample grows to twice its size and no further', async () => {
  await renderSettings();

  for (let step = 0; step < 5; step++) await pressButton('Larger text');

  expect(screen.getByText(SAMPLE_TEXT)).toHaveStyle({ fontSize: textVariants.body.fontSize * 2 });
  expect(screen.getByRole('button', { name: 'Larger text' })).toBeDisabled();
});

test('About shows the version of package.json', async () => {
  await renderSettings();

  expect(screen.getByText(`Version ${packageManifest.version}`)).toBeOnTheScreen();
});

test("Licences opens the font's licence text", async () => {
  await renderSettings();
  await pressButton(/^Licences/);

  await pressButton(/atkinson-hyperlegible-next/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
