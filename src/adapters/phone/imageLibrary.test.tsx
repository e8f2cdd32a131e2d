const IMAGE = { uri: 'file:///cache/ImagePicker/photo.jpg', width: 4000, height: 3000 };
const JPEG_OPTIONS = { maxDimension: 1600, quality: 0.8 };

const pickerModule = {
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
};
const nativeImage = { saveAsync: jest.fn(), release: jest.fn() };
const nativeContext = {
  resize: jest.fn(),
  renderAsync: async () => nativeImage,
  release: jest.fn(),
};
Object.assign(globalThis.expo.modules, {
  ExponentImagePicker: pickerModule,
  ExpoImageManipulator: { manipulate: () => nativeContext },
});
const { imageLibrary } = jest.requireActual<typeof import('./imageLibrary')>('./imageLibrary');

beforeEach(() => {
  jest.clearAllMocks();
  pickerModule.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  pickerModule.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [IMAGE] });
  nativeImage.saveAsync.mockResolvedValue({ base64: '/9j/', width: 1600, height: 1200 });
});

test('picks an image under the limited access of iOS', async () => {
  pickerModule.requestMediaLibraryPermissionsAsync.mockResolvedValue({
    granted: true,
    accessPrivileges: 'limited',
  });

  expect(await imageLibrary.pickImage()).toEqual({ status: 'picked', image: IMAGE });
});

test('reports a denied permission', async () => {
  pickerModule.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await imageLibrary.pickImage()).toEqual({ status: 'denied' });
});

test('reports a cancelled picker', async () => {
  pickerModule.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imageLibrary.pickImage()).toEqual({ status: 'cancelled' });
});

test.each([
  { width: 4000, height: 3000, expectedSize: { width: 1600 } },
  { width: 3000, height: 4000, expectedSize: { height: 1600 } },
])('scales the long side of $width by $height', async ({ expectedSize, ...size }) => {
  await imageLibrary.encodeJpeg({ ...IMAGE, ...size }, JPEG_OPTIONS);

  expect(nativeContext.resize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small image', async () => {
  await imageLibrary.encodeJpeg({ ...IMAGE, width: 800, height: 600 }, JPEG_OPTIONS);

  expect(nativeContext.resize).not.toHaveBeenCalled();
});

test('returns the bytes and dimensions of the JPEG', async () => {
  expect(await imageLibrary.encodeJpeg(IMAGE, JPEG_OPTIONS)).toEqual({
    bytes: Uint8Array.of(0xff, 0xd8, 0xff),
    width: 1600,
    height: 1200,
  });
});
