import sharp from 'sharp';

// Qwen's models, the hungriest that read handwriting, spend a token on 28 × 28 px.
const PIXELS_PER_TOKEN = 28 * 28;

/** A 2000 px photo alone would fill a 4,096-token context, so it shrinks to fit. */
export async function fitPicture(jpeg: Buffer, tokens: number) {
  const { width, height } = await sharp(jpeg).metadata();
  const scale = Math.sqrt((tokens * PIXELS_PER_TOKEN) / (width * height));
  if (scale >= 1) return jpeg;
  return sharp(jpeg)
    .resize(Math.floor(width * scale))
    .jpeg({ quality: 90 })
    .toBuffer();
}
