import { imageLibrary } from '../../src/adapters/phone/imageLibrary';
import type { ImageLibrary } from '../../src/adapters/types';

/** A browser has no photo permission. Setting `sessionStorage.photoAccess` to "denied" stands in. */
export const browserImageLibrary: ImageLibrary = {
  ...imageLibrary,
  pickImage: async () =>
    sessionStorage.getItem('photoAccess') === 'denied'
      ? { status: 'denied' }
      : imageLibrary.pickImage(),
};
