import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { Photo, PhotoService, PhotoSize } from '../photos';

const JPEG_QUALITY = 0.8;

async function compressPhoto(
  originalUri: string,
  getSize: (original: PhotoSize) => PhotoSize,
): Promise<Photo> {
  const context = ImageManipulator.manipulate(originalUri);
  // The rendered image is measured, because the picker's dimensions can precede rotation.
  const original = await context.renderAsync();
  const scaled = await context.resize(getSize(original)).renderAsync();
  const { uri } = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [original, scaled, context].forEach((nativeObject) => nativeObject.release());
  return { uri, formPart: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
}

export const nativePhotos: PhotoService = {
  async pickPhoto(source, getSize) {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return { status: 'cancelled' };
    return { status: 'picked', photo: await compressPhoto(asset.uri, getSize) };
  },
  async clearCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
