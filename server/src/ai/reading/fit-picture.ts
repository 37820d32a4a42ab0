import sharp from 'sharp';

// Qwen's models, the hungriest that read handwriting, spend a token on 28 × 28 px.
const PIXELS_PER_TOKEN = 28 * 28;

export interface Picture {
  image: Buffer;
  imageTokens: number;
}

/** A 2000 px photo alone would fill a 4,096-token context, so it shrinks to fit. */
export async function fitPicture(jpeg: Buffer, room: number): Promise<Picture> {
  const { width, height } = await sharp(jpeg).metadata();
  const tokens = Math.ceil((width * height) / PIXELS_PER_TOKEN);
  if (tokens <= room) return { image: jpeg, imageTokens: tokens };
  const image = await sharp(jpeg)
    .resize(Math.floor(width * Math.sqrt(room / tokens)))
    .jpeg({ quality: 90 })
    .toBuffer();
  return { image, imageTokens: room };
}
