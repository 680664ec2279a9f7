import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import type { ImageDecoder } from '../types/adapters/media';

async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

// Both platforms apply the EXIF orientation when decoding, and encode from pixels alone, so the
// source's metadata, including its location, never reaches the JPEG.
export const nativeImageDecoder: ImageDecoder = {
  async decodeImage(uri) {
    const image = await renderImage(ImageManipulator.manipulate(uri));
    return {
      width: image.width,
      height: image.height,
      async saveJpeg(size, quality) {
        const resizedImage = await renderImage(ImageManipulator.manipulate(image).resize(size));
        try {
          const jpeg = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: quality });
          return jpeg.uri;
        } finally {
          resizedImage.release();
        }
      },
      releaseMemory: () => image.release(),
    };
  },
};
