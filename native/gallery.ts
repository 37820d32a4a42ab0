import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { type Image, Images } from 'react-native-nitro-image';
import type { Device } from '../services/device/Device';
import { PHOTO_LONG_EDGE, PHOTO_QUALITY } from '../services/device/photoSize';
import { pathOf } from './fileSystem';
import { saveAsJpeg } from './saveAsJpeg';

/** The system's photo picker, which needs no permission. */
export const gallery: Device['gallery'] = {
  async pickPhoto() {
    const { didCancel, errorCode, assets } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: PHOTO_LONG_EDGE,
      maxHeight: PHOTO_LONG_EDGE,
      // Below 1, the library turns all but PNG and GIF into JPEG, HEIC included.
      quality: PHOTO_QUALITY,
    });
    if (didCancel) return null;

    const { uri, width } = assets?.[0] ?? {};
    if (!uri || !width || width < 0)
      throw new Error(errorCode ?? 'Unreadable photo');
    if (!/\.(png|gif)$/.test(uri)) return uri;
    const picture = await Images.loadFromFileAsync(pathOf(uri));
    return saveAsJpeg(await onWhite(picture));
  },
};

/** JPEG has no transparency, and would show it as black. */
async function onWhite(picture: Image) {
  // The library draws with calls that Android 7 lacks.
  if (Platform.OS === 'android' && Platform.Version < 26) return picture;
  const { width, height } = picture;
  const white = { r: 1, g: 1, b: 1 };
  const paper = await Images.createBlankImageAsync(width, height, true, white);
  return paper.renderIntoAsync(picture, 0, 0, width, height);
}
