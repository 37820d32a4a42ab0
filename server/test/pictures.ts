import sharp from 'sharp';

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
