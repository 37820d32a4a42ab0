import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import type { StoredPhoto } from '../../shared/schemas/media';
import type { Cook } from './cooks';

const RED = { r: 220, g: 30, b: 30 };
const BLUE = { r: 30, g: 30, b: 220 };

/** A picture that is red above and blue below, so that a test can tell which way is up. */
export function picture(width = 60, height = 40) {
  return sharp({
    create: { width, height: height / 2, channels: 3, background: RED },
  }).extend({ bottom: height / 2, background: BLUE });
}

export async function isUpright(bytes: Buffer) {
  const { data, info } = await sharp(bytes)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const isRed = (x: number) => data[x * info.channels] > 150;
  return isRed(0) && isRed(info.width - 1);
}

export async function uploadPhoto(
  cook: Cook,
  bytes?: Buffer,
): Promise<StoredPhoto> {
  const file = bytes ?? (await picture().jpeg().toBuffer());
  const { body } = await cook
    .post('/media')
    .attach('file', file, 'photo.jpg')
    .expect(201);
  return body;
}

/** The names of the files that a disk store holds for these photos. */
export async function filesOf(
  { mediaDir }: { mediaDir: string },
  ...photos: { id: string }[]
) {
  const names = await readdir(mediaDir, { recursive: true });
  return names.filter(name => photos.some(({ id }) => name.includes(id)));
}
