// Object URLs stand in for the URIs of temporary files.

import type { PixelSize } from '../../../app/src/types/adapters/media';

export async function readObjectUrl(objectUrl: string): Promise<Blob> {
  const response = await fetch(objectUrl);
  return response.blob();
}

/** Scales the image to size, encodes it and returns its object URL. */
export async function encodeImage(
  image: CanvasImageSource,
  { width, height }: PixelSize,
  encodeOptions: ImageEncodeOptions,
): Promise<string> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`Cannot create a 2D context of ${width} x ${height} px`);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return URL.createObjectURL(await canvas.convertToBlob(encodeOptions));
}
