export const PHOTO_LONG_EDGE = 2000;
export const PHOTO_QUALITY = 0.8;

interface Size {
  width: number;
  height: number;
}

/** The size at which a photo is kept and uploaded. It is never enlarged. */
export function fitPhoto({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO_LONG_EDGE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
