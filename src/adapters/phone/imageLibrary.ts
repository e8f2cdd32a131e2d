import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { convertToBytes } from '../../primitives/byteString';
import type { ImageLibrary } from '../types';

export const imageLibrary: ImageLibrary = {
  async pickImage() {
    const permission = await requestMediaLibraryPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return { status: 'cancelled' };
    return {
      status: 'picked',
      image: { uri: asset.uri, width: asset.width, height: asset.height },
    };
  },

  async encodeJpeg({ uri, width, height }, { maxDimension, quality }) {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > maxDimension) {
      context.resize(width >= height ? { width: maxDimension } : { height: maxDimension });
    }
    const image = await context.renderAsync();
    const jpeg = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
    context.release();
    image.release();
    return {
      bytes: convertToBytes(atob(jpeg.base64 ?? '')),
      width: jpeg.width,
      height: jpeg.height,
    };
  },
};
