import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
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
    return saveAsJpeg(await Images.loadFromFileAsync(pathOf(uri)));
  },
};
