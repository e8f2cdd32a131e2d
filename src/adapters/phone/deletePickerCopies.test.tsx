import { File, Paths } from 'expo-file-system';
import { deletePickerCopies } from './deletePickerCopies';

function createCacheFile(path: string): File {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  return file;
}

test('deletes the copy of a picked photo', () => {
  const photo = createCacheFile('ImagePicker/photo.jpg');

  deletePickerCopies();

  expect(photo.exists).toBe(false);
});

test('keeps cached attachments', () => {
  const attachment = createCacheFile('bobbin/attachment.jpg');

  deletePickerCopies();

  expect(attachment.exists).toBe(true);
});
