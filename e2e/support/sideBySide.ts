import sharp from 'sharp';

export async function sideBySide(
  pictures: Buffer[],
  background: string,
  gap = 12,
) {
  let left = gap;
  let tallest = 0;
  const placed = [];
  for (const input of pictures) {
    const { width, height } = await sharp(input).metadata();
    placed.push({ input, left, top: gap });
    left += width + gap;
    tallest = Math.max(tallest, height);
  }
  return sharp({
    create: { width: left, height: tallest + 2 * gap, channels: 4, background },
  }).composite(placed);
}
