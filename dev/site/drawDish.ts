import sharp from 'sharp';
import type { SiteRecipe } from './recipes';

const GOLDEN_ANGLE = 2.39996;

/** Dots spread evenly over a disc, as seeds are on a sunflower. */
function scatter(count: number, reach: number, radius: number, fill: string) {
  return Array.from({ length: count }, (_, index) => {
    const distance = reach * Math.sqrt((index + 0.5) / count);
    const x = distance * Math.cos(index * GOLDEN_ANGLE);
    const y = distance * Math.sin(index * GOLDEN_ANGLE);
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
  }).join('');
}

/** A JPEG of the dish from above, on a checked cloth. */
export function drawDish({
  cloth,
  food,
  pieces,
  garnish,
}: SiteRecipe['colors']) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
      <pattern id="checks" width="120" height="120" patternUnits="userSpaceOnUse" patternTransform="rotate(12)">
        <rect width="60" height="120" fill="#fff" opacity=".1"/>
        <rect width="120" height="60" fill="#fff" opacity=".1"/>
      </pattern>
      <rect width="1200" height="800" fill="${cloth}"/>
      <rect width="1200" height="800" fill="url(#checks)"/>
      <g transform="translate(600 400)">
        <circle cx="12" cy="16" r="345" opacity=".2"/>
        <circle r="340" fill="#faf5ea"/>
        <circle r="280" fill="${food}" stroke="#000" stroke-opacity=".1" stroke-width="26"/>
        ${scatter(9, 205, 52, pieces)}
        <g opacity=".12">${scatter(9, 205, 34, '#000')}</g>
        ${scatter(70, 255, 4, garnish)}
      </g>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
