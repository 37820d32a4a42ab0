import type { Image } from 'react-native-nitro-image';
import { fitPhoto, PHOTO_QUALITY } from '../services/device/photoSize';
import { uriOf } from './fileSystem';

/** Resolves to the URI of a temporary file. */
export async function saveAsJpeg(image: Image) {
  const { width, height } = fitPhoto(image);
  const fitted = await image.resizeAsync(width, height);
  return uriOf(
    await fitted.saveToTemporaryFileAsync('jpg', PHOTO_QUALITY * 100),
  );
}
