import type { PixelSize } from '../../types/adapters/media';

const MAX_SIDE_PX = 2048;

/** Scales size down so that its longest side is at most 2,048 px. It never scales up. */
export function calculatePhotoSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(width, height));
  const scaleSide = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}
