import * as ExpoImagePicker from 'expo-image-picker';
import { nativeImagePicker } from '../../src/native/nativeImagePicker';

jest.mock('expo-image-picker');

const imagePicker = jest.mocked(ExpoImagePicker);
const PHOTO_RESULT: ExpoImagePicker.ImagePickerResult = {
  canceled: false,
  assets: [{ uri: 'file:///a.heic', width: 0, height: 0 }],
};

function setCameraPermission(granted: boolean) {
  const response = { granted } as ExpoImagePicker.CameraPermissionResponse;
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue(response);
}

it('returns no URIs when the library picker is cancelled', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeImagePicker.pickLibraryImages(10)).toEqual({ kind: 'picked', uris: [] });
});

it('returns the URI of a camera photo', async () => {
  setCameraPermission(true);
  imagePicker.launchCameraAsync.mockResolvedValue(PHOTO_RESULT);

  expect(await nativeImagePicker.takePhoto()).toEqual({ kind: 'picked', uris: ['file:///a.heic'] });
});

it('reports a denied camera permission', async () => {
  setCameraPermission(false);

  expect(await nativeImagePicker.takePhoto()).toEqual({ kind: 'permissionDenied' });
});

it('reports a denied storage permission on Android 9', async () => {
  setCameraPermission(true);
  imagePicker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error('Rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );

  expect(await nativeImagePicker.takePhoto()).toEqual({ kind: 'permissionDenied' });
});

it.each([
  { name: 'a photo', result: PHOTO_RESULT, expected: ['file:///a.heic'] },
  { name: 'an error', result: { code: 'ERR_FAILED', message: 'Failed' }, expected: [] },
  { name: 'null', result: null, expected: [] },
])('returns $expected when the pending result is $name', async ({ result, expected }) => {
  imagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await nativeImagePicker.getPendingImageUris()).toEqual(expected);
});
