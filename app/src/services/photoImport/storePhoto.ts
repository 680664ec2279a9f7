import { calculatePhotoSize } from '../../models/photo/photoSize';
import type { Adapters } from '../../types/adapters';

const JPEG_QUALITY = 0.8;

/** Re-encodes the image at sourceUri as an upright JPEG without metadata, and stores it at path. */
export async function storePhoto(
  { imageDecoder, fileStore }: Adapters,
  sourceUri: string,
  path: string,
): Promise<'stored' | 'unreadableFile' | 'storageFull'> {
  const image = await imageDecoder.decodeImage(sourceUri).catch(() => null);
  if (image === null) return 'unreadableFile';
  try {
    await fileStore.importFile(await image.saveJpeg(calculatePhotoSize(image), JPEG_QUALITY), path);
    return 'stored';
  } catch {
    return 'storageFull';
  } finally {
    image.releaseMemory();
  }
}
