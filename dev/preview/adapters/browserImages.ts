import type {
  ImageDecoder,
  ImagePicker,
  ImagePickResult,
} from '../../../app/src/types/adapters/media';
import { readPreviewDevice } from '../previewDevice';
import { encodeImage, readObjectUrl } from './objectUrls';

function pickImageFiles(selectionLimit: number): Promise<ImagePickResult> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = selectionLimit > 1;
  input.hidden = true;
  document.body.append(input);
  return new Promise((resolve) => {
    function resolveSelection(): void {
      const files = Array.from(input.files ?? []);
      input.remove();
      resolve({ kind: 'picked', uris: files.map((file) => URL.createObjectURL(file)) });
    }
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}

export const browserImagePicker: ImagePicker = {
  async pickLibraryImages(selectionLimit) {
    if (readPreviewDevice().isLibraryDenied) return { kind: 'permissionDenied' };
    return pickImageFiles(selectionLimit);
  },
  async takePhoto() {
    if (readPreviewDevice().isCameraDenied) return { kind: 'permissionDenied' };
    return pickImageFiles(1);
  },
  getPendingImageUris: async () => [],
};

export const browserImageDecoder: ImageDecoder = {
  async decodeImage(uri) {
    const blob = await readObjectUrl(uri);
    const bitmap = await createImageBitmap(blob, { imageOrientation: 'from-image' });
    return {
      width: bitmap.width,
      height: bitmap.height,
      saveJpeg: (size, quality) => encodeImage(bitmap, size, { type: 'image/jpeg', quality }),
      releaseMemory: () => bitmap.close(),
    };
  },
};
