import { File, Paths } from 'expo-file-system';

const getDocumentAsync = jest.fn();
Object.assign(globalThis.expo.modules, { ExpoDocumentPicker: { getDocumentAsync } });
const { pickDocument } = jest.requireActual<typeof import('./pickDocument')>('./pickDocument');

test('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickDocument()).toBeNull();
});

test('measures the copy of a document whose provider reports no size', async () => {
  const copy = new File(Paths.cache, 'copy');
  copy.write(Uint8Array.of(1, 2, 3));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: '.newsrc', uri: copy.uri }],
  });

  expect(await pickDocument()).toMatchObject({ name: '.newsrc', size: 3 });
});
