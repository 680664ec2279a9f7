import * as ExpoImagePicker from 'expo-image-picker';
import type { ImagePicker } from '../types/adapters/media';
import { hasErrorCode } from './hasErrorCode';

function getImageUris({ assets }: ExpoImagePicker.ImagePickerResult): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}

export const nativeImagePicker: ImagePicker = {
  // The system's library picker runs outside the app and needs no permission.
  async pickLibraryImages(selectionLimit) {
    const result = await ExpoImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    });
    return { kind: 'picked', uris: getImageUris(result) };
  },
  async takePhoto() {
    const { granted } = await ExpoImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { kind: 'permissionDenied' };
    try {
      const result = await ExpoImagePicker.launchCameraAsync({ mediaTypes: 'images' });
      return { kind: 'picked', uris: getImageUris(result) };
    } catch (error) {
      // On Android 9 and older, launchCameraAsync also asks for the storage permission.
      if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return { kind: 'permissionDenied' };
      throw error;
    }
  },
  async getPendingImageUris() {
    const result = await ExpoImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getImageUris(result) : [];
  },
};
