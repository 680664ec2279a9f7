import { File } from 'expo-file-system';
import { nativeFileUploader } from '../../src/native/nativeFileUploader';

const uploadSpy = jest.spyOn(File.prototype, 'upload');

function uploadPhoto(onProgress = jest.fn()) {
  return nativeFileUploader.uploadFile({
    path: 'photos/a.jpg',
    url: 'https://api.example.org/photo',
    headers: {},
    signal: new AbortController().signal,
    onProgress,
  });
}

it('resolves with the status, headers and body of a refusal', async () => {
  uploadSpy.mockResolvedValue({ status: 429, headers: { 'Retry-After': '30' }, body: '{}' });

  const response = await uploadPhoto();

  expect(response.status).toBe(429);
  expect(response.headers.get('retry-after')).toBe('30');
  expect(await response.json()).toEqual({});
});

it('resolves for a 204 with an empty body', async () => {
  uploadSpy.mockResolvedValue({ status: 204, headers: {}, body: '' });

  expect((await uploadPhoto()).status).toBe(204);
});

it('reports the sent and total byte counts', async () => {
  const onProgress = jest.fn();
  uploadSpy.mockImplementation(async (_url, options) => {
    options?.onProgress?.({ bytesSent: 10, totalBytes: 40 });
    return { status: 200, headers: {}, body: '{}' };
  });

  await uploadPhoto(onProgress);

  expect(onProgress).toHaveBeenCalledWith(10, 40);
});
