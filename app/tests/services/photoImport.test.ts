import { getPhotoPath } from '../../src/models/survey/photoPaths';
import { buildDraft, buildDraftRecord } from '../support/surveyFactories';
import { startTestServices } from '../support/testServices';

async function startWithDraft(photoIds: string[] = []) {
  const draft = buildDraft({ photoIds });
  const phone = await startTestServices({ records: [buildDraftRecord({ draft })] });
  return {
    phone,
    adapters: phone.adapters,
    draftId: draft.id,
    getPhotoIds: () => phone.services.surveys.getRecord(draft.id).draft.photoIds,
    getProblems: () => phone.services.photoImport.store.getImportState(draft.id).problems,
    listPhotoPaths: () =>
      [...phone.adapters.fileStore.files.keys()].filter((path) => path.endsWith('.jpg')),
    pickImages(uris: string[]) {
      phone.adapters.imagePicker.queueResult({ kind: 'picked', uris });
      return phone.services.photoImport.addPhotos(draft.id, 'library');
    },
  };
}

describe('addPhotos', () => {
  it('stores the photo under its draft in the document directory', async () => {
    const { phone, draftId, pickImages, getPhotoIds, listPhotoPaths } = await startWithDraft();

    await pickImages(['haul.jpg']);

    expect(listPhotoPaths()).toEqual([getPhotoPath(phone.ownerId, draftId, getPhotoIds()[0])]);
  });

  it('saves a 1600 × 1200 HEIC as a 1600 × 1200 JPEG', async () => {
    const { adapters, pickImages } = await startWithDraft();
    adapters.imageDecoder.imageSizes.set('haul.heic', { width: 1600, height: 1200 });

    await pickImages(['haul.heic']);

    expect(adapters.imageDecoder.savedJpegs[0].size).toEqual({ width: 1600, height: 1200 });
  });

  it('saves an image that decodes to 3024 × 4032 as a 1536 × 2048 JPEG', async () => {
    const { adapters, pickImages } = await startWithDraft();
    adapters.imageDecoder.imageSizes.set('haul.jpg', { width: 3024, height: 4032 });

    await pickImages(['haul.jpg']);

    expect(adapters.imageDecoder.savedJpegs[0].size).toEqual({ width: 1536, height: 2048 });
  });

  it('releases every decoded image', async () => {
    const { adapters, pickImages } = await startWithDraft();

    await pickImages(['first.jpg', 'second.jpg']);

    expect(adapters.imageDecoder.unreleasedImageCount).toBe(0);
  });

  it('adds 1 of 3 images to a draft with 9 photos', async () => {
    const { pickImages, getPhotoIds } = await startWithDraft([...'123456789']);

    await pickImages(['first.jpg', 'second.jpg', 'third.jpg']);

    expect(getPhotoIds()).toHaveLength(10);
  });

  it('does not open the picker for a draft with 10 photos', async () => {
    const { adapters, pickImages } = await startWithDraft([...'0123456789']);

    await pickImages(['haul.jpg']);

    expect(adapters.imagePicker.selectionLimits).toEqual([]);
  });

  it('adds the images that follow an unreadable one', async () => {
    const { adapters, pickImages, getPhotoIds } = await startWithDraft();
    adapters.imageDecoder.unreadableUris.add('notes.txt');

    await pickImages(['notes.txt', 'haul.jpg']);

    expect(getPhotoIds()).toHaveLength(1);
  });

  it('reports storageFull when the file cannot be written', async () => {
    const { adapters, pickImages, getProblems } = await startWithDraft();
    adapters.fileStore.isFull = true;

    await pickImages(['haul.jpg']);

    expect(getProblems()).toEqual(['storageFull']);
  });

  it('leaves no file when the draft is deleted while its image is decoded', async () => {
    const { phone, adapters, draftId, pickImages, listPhotoPaths } = await startWithDraft();
    const image = await adapters.imageDecoder.decodeImage('haul.jpg');
    jest.spyOn(adapters.imageDecoder, 'decodeImage').mockImplementation(async () => {
      await phone.services.surveys.deleteSurvey(draftId);
      return image;
    });

    await pickImages(['haul.jpg']);

    expect(listPhotoPaths()).toEqual([]);
  });
});

describe('removePhoto', () => {
  it('deletes the file', async () => {
    const { phone, draftId, pickImages, getPhotoIds, listPhotoPaths } = await startWithDraft();
    await pickImages(['haul.jpg']);

    await phone.services.photoImport.removePhoto(draftId, getPhotoIds()[0]);

    expect(listPhotoPaths()).toEqual([]);
  });
});

describe('resumeInterruptedPick', () => {
  async function endProcessWithCameraOpen() {
    const context = await startWithDraft();
    const { phone, adapters, draftId } = context;
    await new Promise<void>((notifyCameraOpen) => {
      jest
        .spyOn(adapters.imagePicker, 'takePhoto')
        .mockImplementation(() => new Promise(() => notifyCameraOpen()));
      void phone.services.photoImport.addPhotos(draftId, 'camera');
    });
    adapters.imagePicker.pendingImageUris = ['camera.jpg'];
    await phone.restartApp();
    return context;
  }

  it('returns the id of the draft whose camera was open when the process ended', async () => {
    const { phone, draftId } = await endProcessWithCameraOpen();

    expect(await phone.services.photoImport.resumeInterruptedPick()).toBe(draftId);
  });

  it('adds the photo that was taken after the process ended', async () => {
    const { phone, getPhotoIds } = await endProcessWithCameraOpen();

    await phone.services.photoImport.resumeInterruptedPick();

    expect(getPhotoIds()).toHaveLength(1);
  });

  it('reports pickerFailed when the pending result cannot be read', async () => {
    const { phone, adapters, getProblems } = await endProcessWithCameraOpen();
    jest.spyOn(adapters.imagePicker, 'getPendingImageUris').mockRejectedValue(new Error('No file'));

    await phone.services.photoImport.resumeInterruptedPick();

    expect(getProblems()).toEqual(['pickerFailed']);
  });

  it('returns null after a pick that completed', async () => {
    const { phone, pickImages } = await startWithDraft();
    await pickImages(['haul.jpg']);
    await phone.restartApp();

    expect(await phone.services.photoImport.resumeInterruptedPick()).toBeNull();
  });
});
