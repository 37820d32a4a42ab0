import sharp, { type Sharp } from 'sharp';
import { PHOTO_LIMITS, type PhotoSize } from '../../../shared/schemas/media';
import { ApiError } from '../common/api-error';

/** Upright JPEGs without metadata. */
export type PreparedPhoto = Record<PhotoSize, Buffer>;

const THUMB_LONG_EDGE = 480;

/** How photo files begin. sharp would also open documents such as SVG, which can cost any amount. */
const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|\0.{3}ftyp)/s;

// No picture comes twice, so a cache would only hold memory.
sharp.cache(false);

export const photoTooLarge = () =>
  new ApiError(
    413,
    'photo_too_large',
    'A photo can be at most 10 MB and 64 megapixels',
  );

/** Goes by the content alone, whatever the file's name or declared type. */
export async function preparePhoto(upload: Buffer): Promise<PreparedPhoto> {
  if (upload.length > PHOTO_LIMITS.bytes) throw photoTooLarge();
  if (!PHOTO_SIGNATURE.test(upload.toString('latin1', 0, 12)))
    refuseAsUnreadable();

  // Some phones write JPEGs that draw a warning and look fine.
  const picture = sharp(upload, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await picture.metadata().catch(refuseAsUnreadable);
  if (width * height > PHOTO_LIMITS.pixels) throw photoTooLarge();

  const upright = picture.autoOrient().flatten({ background: 'white' });
  const full = await toJpeg(upright, PHOTO_LIMITS.longEdge, 84).catch(
    refuseAsUnreadable,
  );
  return { full, thumb: await toJpeg(sharp(full), THUMB_LONG_EDGE, 74) };
}

const toJpeg = (picture: Sharp, longEdge: number, quality: number) =>
  picture
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer();

function refuseAsUnreadable(): never {
  throw new ApiError(
    415,
    'unreadable_photo',
    "That file can't be read as a photo. Use JPEG, PNG or WebP, and convert HEIC first",
  );
}
