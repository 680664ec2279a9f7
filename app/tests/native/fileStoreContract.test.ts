import { File, Paths } from 'expo-file-system';
import { FakeFileStore } from '../../../dev/fakes/fakeFileStore';
import { nativeFileStore } from '../../src/native/nativeFileStore';

const fakeFileStore = new FakeFileStore();

// The native store runs over the in-memory module that expo-file-system publishes for Jest.
describe.each([
  {
    name: 'nativeFileStore',
    fileStore: nativeFileStore,
    createTemporaryFile(content: string) {
      const file = new File(Paths.cache, 'temporary');
      file.write(content);
      return file.uri;
    },
  },
  {
    name: 'FakeFileStore',
    fileStore: fakeFileStore,
    createTemporaryFile: (content: string) => fakeFileStore.createTemporaryFile(content),
  },
])('$name', ({ fileStore, createTemporaryFile }) => {
  afterEach(() => fileStore.deleteDirectory('owner'));

  it('creates the parent directories of a written file', async () => {
    await fileStore.writeFile('owner/surveys/a.json', 'first');

    expect(await fileStore.readText('owner/surveys/a.json')).toBe('first');
  });

  it('keeps the last of two concurrent writes', async () => {
    await Promise.all([
      fileStore.writeFile('owner/a.json', 'first'),
      fileStore.writeFile('owner/a.json', 'second'),
    ]);

    expect(await fileStore.readText('owner/a.json')).toBe('second');
  });

  it('imports a temporary file', async () => {
    await fileStore.importFile(createTemporaryFile('photo'), 'owner/photos/a.jpg');

    expect(await fileStore.readText('owner/photos/a.jpg')).toBe('photo');
  });

  it('lists the files and subdirectories of a directory', async () => {
    await fileStore.writeFile('owner/a.json', 'text');
    await fileStore.writeFile('owner/photos/b.jpg', 'photo');

    expect((await fileStore.listDirectory('owner')).sort()).toEqual(['a.json', 'photos']);
  });

  it('lists no entries for an absent directory', async () => {
    expect(await fileStore.listDirectory('owner')).toEqual([]);
  });

  it('returns a null URI for an absent file', async () => {
    expect(await fileStore.getFileUri('owner/a.jpg')).toBeNull();
  });

  it('accepts the deletion of an absent file', async () => {
    await expect(fileStore.deleteFile('owner/a.jpg')).resolves.toBeUndefined();
  });

  it('deletes a directory but not a sibling with the same prefix', async () => {
    await fileStore.writeFile('owner/photo/a.jpg', 'photo');
    await fileStore.writeFile('owner/photos/b.jpg', 'photo');

    await fileStore.deleteDirectory('owner/photo');

    expect(await fileStore.listDirectory('owner')).toEqual(['photos']);
  });
});

it('keeps the previous content when a native write fails partway', async () => {
  await nativeFileStore.writeFile('a.json', 'complete');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    this.write('parti');
    throw new Error('No space left on device');
  });

  await expect(nativeFileStore.writeFile('a.json', 'partial')).rejects.toThrow('No space');

  expect(await nativeFileStore.readText('a.json')).toBe('complete');
});
