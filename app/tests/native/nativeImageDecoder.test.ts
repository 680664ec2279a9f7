import { ImageManipulator } from 'expo-image-manipulator';
import { nativeImageDecoder } from '../../src/native/nativeImageDecoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OUTPUT_SIZE = { width: 1536, height: 2048 };

function mockManipulator(saveAsync: () => Promise<{ uri: string }>) {
  const unreleasedObjects = new Set<object>();
  function createSharedObject(members: object) {
    unreleasedObjects.add(members);
    return { ...members, release: () => unreleasedObjects.delete(members) };
  }
  (ImageManipulator.manipulate as jest.Mock).mockImplementation(() =>
    createSharedObject({
      resize: jest.fn().mockReturnThis(),
      renderAsync: async () => createSharedObject({ width: 3024, height: 4032, saveAsync }),
    }),
  );
  return unreleasedObjects;
}

it('releases every native object after a save', async () => {
  const unreleasedObjects = mockManipulator(async () => ({ uri: 'file:///a.jpg' }));
  const image = await nativeImageDecoder.decodeImage('file:///a.heic');

  await image.saveJpeg(OUTPUT_SIZE, 0.8);
  image.releaseMemory();

  expect(unreleasedObjects.size).toBe(0);
});

it('releases every native object after a failed save', async () => {
  const unreleasedObjects = mockManipulator(() => Promise.reject(new Error('No space')));
  const image = await nativeImageDecoder.decodeImage('file:///a.heic');

  await expect(image.saveJpeg(OUTPUT_SIZE, 0.8)).rejects.toThrow('No space');
  image.releaseMemory();

  expect(unreleasedObjects.size).toBe(0);
});
