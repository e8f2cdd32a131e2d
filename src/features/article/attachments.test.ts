import { MemoryFileStore } from '../../../test/fakes/MemoryFileStore';
import { convertToBytes } from '../../primitives/byteString';
import { storeAttachments } from './attachments';

function storeFile(files: MemoryFileStore, name: string, content = 'text') {
  const bytes = convertToBytes(content);
  return storeAttachments(files, 'body', [
    { name, mimeType: 'application/octet-stream', bytes, isDamaged: false },
  ]);
}

test.each([
  ['notes.txt', 'body/attachment-1.txt'],
  ['../../x', 'body/attachment-1.bin'],
  ['a.b/../c', 'body/attachment-1.bin'],
])('writes the attachment named %s to %s', async (name, expectedPath) => {
  const files = new MemoryFileStore();

  await storeFile(files, name);

  expect([...files.files.keys()]).toEqual([expectedPath]);
});

test("takes an image's media type from its content", async () => {
  const attachments = await storeFile(new MemoryFileStore(), 'a.dat', 'GIF89a\x03\0\x02\0');

  expect(attachments).toMatchObject([
    { mimeType: 'image/gif', dimensions: { width: 3, height: 2 } },
  ]);
});

test('does not rewrite an existing file', async () => {
  const files = new MemoryFileStore();
  await storeFile(files, 'a.txt');
  const writeFile = jest.spyOn(files, 'writeFile');

  await storeFile(files, 'a.txt');

  expect(writeFile).not.toHaveBeenCalled();
});

test('rewrites a file that the system has deleted', async () => {
  const files = new MemoryFileStore();
  await storeFile(files, 'a.txt');
  files.files.clear();

  await storeFile(files, 'a.txt');

  expect(files.files.size).toBe(1);
});

test('returns a null uri when the write fails', async () => {
  const files = new MemoryFileStore();
  jest.spyOn(files, 'writeFile').mockRejectedValue(new Error('No space left on device'));

  expect(await storeFile(files, 'a.txt')).toMatchObject([{ name: 'a.txt', uri: null }]);
});
