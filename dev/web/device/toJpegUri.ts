import { fitPhoto, PHOTO_QUALITY } from '../../../services/device/photoSize';

/** An upright JPEG of the size that a phone would hand over. */
export async function toJpegUri(source: ImageBitmapSource) {
  const picture = await createImageBitmap(source);
  const { width, height } = fitPhoto(picture);
  const canvas = new OffscreenCanvas(width, height);
  const paper = canvas.getContext('2d')!;
  paper.fillStyle = 'white';
  paper.fillRect(0, 0, width, height);
  paper.drawImage(picture, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: PHOTO_QUALITY,
  });
  return URL.createObjectURL(jpeg);
}
