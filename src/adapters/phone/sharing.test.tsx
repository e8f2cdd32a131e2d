import { Share } from 'react-native';

const shareAsync = jest.fn();
Object.assign(globalThis.expo.modules, { ExpoSharing: { shareAsync } });
const { sharing } = jest.requireActual<typeof import('./sharing')>('./sharing');

test('shares a file with its MIME type', async () => {
  await sharing.shareFile('file:///cache/1.png', 'image/png');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/1.png', { mimeType: 'image/png' });
});

test('treats a dismissed share sheet as no error', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await expect(sharing.shareText('text')).resolves.toBeUndefined();
});
