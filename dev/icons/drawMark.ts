import sharp from 'sharp';
import { markShapes } from '../../components/brand/markShapes';
import { palettes } from '../../theme/palette';

const { accent, canvas } = palettes.light;
const SIDE = 64;

interface Options {
  pixels: number;
  /** The share of the picture's width that the mark's square takes. */
  share?: number;
  onTile?: boolean;
}

export function drawMark({ pixels, share = 1, onTile }: Options) {
  const view = SIDE / share;
  const corner = (SIDE - view) / 2;
  const tile = `<rect width="${SIDE}" height="${SIDE}" rx="18" fill="${accent}"/>`;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
      viewBox="${corner} ${corner} ${view} ${view}">
      ${onTile ? tile : ''}
      <path d="${markShapes.bowl}" fill="${canvas}"/>
      <path d="${markShapes.lines.join('')}" fill="none" stroke="${canvas}"
        stroke-width="${markShapes.lineWidth}" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}
