import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { Photo, PhotoService, PhotoSize } from '../photos';

const JPEG_QUALITY = 0.8;

// The directories in which expo-image-picker and expo-image-manipulator write, on both platforms.
const ORIGINALS_DIRECTORY = 'ImagePicker';
const COMPRESSED_DIRECTORY = 'ImageManipulator';

/** Files are matched by name, because the path of the iOS cache changes with each update. */
function deleteCachedFiles(directoryName: string, retainedUris: string[] = []) {
  const directory = new Directory(Paths.cache, directoryName);
  if (!directory.exists) return;
  for (const file of directory.list()) {
    if (!retainedUris.some((uri) => uri.endsWith(`/${file.name}`))) file.delete();
  }
}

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
    const photo = await compressPhoto(asset.uri, getSize);
    // The picker's copy is full size and has the photo's GPS metadata.
    deleteCachedFiles(ORIGINALS_DIRECTORY);
    return { status: 'picked', photo };
  },
  async clearCache(retainedUris) {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    deleteCachedFiles(ORIGINALS_DIRECTORY);
    deleteCachedFiles(COMPRESSED_DIRECTORY, retainedUris);
  },
};
