import { Directory, File, Paths } from 'expo-file-system';
import { createFileStore } from './createFileStore';

// jest-expo supplies the in-memory native module that expo-file-system publishes.
const fileStore = createFileStore(new Directory(Paths.cache, 'bobbin'));
const PATH = 'drafts/1/image.jpg';

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.deleteDirectory('');
});

test('reads back a file written to a missing directory', async () => {
  await fileStore.writeFile(PATH, Uint8Array.of(0, 128, 255));

  expect([...(await fileStore.readFile(PATH))]).toEqual([0, 128, 255]);
});

test('replaces an existing file', async () => {
  await fileStore.writeFile(PATH, Uint8Array.of(1, 2, 3));

  await fileStore.writeFile(PATH, Uint8Array.of(4));

  expect([...(await fileStore.readFile(PATH))]).toEqual([4]);
});

test('leaves no file at the path of a failed write', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await expect(fileStore.writeFile(PATH, Uint8Array.of(1))).rejects.toThrow('No space left');

  expect(await fileStore.getFileUri(PATH)).toBeNull();
});

test('rejects a short write as storageFull', async () => {
  jest.spyOn(File.prototype, 'write').mockReturnValue();

  await expect(fileStore.writeFile(PATH, Uint8Array.of(1))).rejects.toMatchObject({
    code: 'storageFull',
  });
});

test('deletes a directory with its files', async () => {
  await fileStore.writeFile(PATH, Uint8Array.of(1));

  await fileStore.deleteDirectory('drafts');

  expect(await fileStore.getFileUri(PATH)).toBeNull();
});

test('accepts the deletion of a missing directory', async () => {
  await expect(fileStore.deleteDirectory('missing')).resolves.toBeUndefined();
});

test('has a total size of 0 before the root directory exists', async () => {
  expect(await fileStore.getTotalSize()).toBe(0);
});
