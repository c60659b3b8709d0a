const MAX_SIDE_PIXELS = 1600;

export const JPEG_QUALITY = 0.8;

interface Size {
  width: number;
  height: number;
}

/** Scales `size` down, never up, so that its longer side is at most 1600 px. */
export function fitPhotoSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
