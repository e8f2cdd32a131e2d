import { Directory, Paths } from 'expo-file-system';

// The cache directories of expo-image-picker, expo-image-manipulator and expo-document-picker.
const DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

/** The libraries never delete their copies, and the copy of a picked photo keeps its GPS data. */
export function deletePickerCopies(): void {
  for (const directoryName of DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, directoryName);
    try {
      if (directory.exists) directory.delete();
    } catch {
      // A failed cleanup must not prevent the launch. The next call tries again.
    }
  }
}
