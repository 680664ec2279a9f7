import { createDraftStore } from '../../src/stores/draftStore';
import { buildDraft, buildSurveyFields } from '../support/surveyFactories';
import { startTestServices } from '../support/testServices';

const addPhoto = () => ({ photoIds: ['photo'] });

async function openNewDraft() {
  const { services } = await startTestServices({ isOnline: false });
  const draft = buildDraft({ step: 'site' });
  const draftStore = createDraftStore({ draft, isStored: false }, services.surveys.saveDraft);
  const closeDraft = services.drafts.registerStore(draftStore);
  return { ...services, id: draft.id, draftStore, closeDraft };
}

it('stores nothing when only the step changes', async () => {
  const { id, surveys, draftStore, closeDraft } = await openNewDraft();

  draftStore.setStep('debris');
  closeDraft();

  expect(surveys.getRecord(id)).toBeUndefined();
});

it('stores the step of an edited draft', async () => {
  const { id, surveys, drafts, draftStore } = await openNewDraft();
  drafts.updateDraft(id, addPhoto);

  draftStore.setStep('debris');

  expect(surveys.getRecord(id)).toMatchObject({ draft: { step: 'debris', photoIds: ['photo'] } });
});

it('updates a stored draft after its wizard has closed', async () => {
  const { id, surveys, drafts, closeDraft } = await openNewDraft();
  drafts.updateDraft(id, () => ({}));
  closeDraft();

  drafts.updateDraft(id, addPhoto);

  expect(surveys.getRecord(id)).toMatchObject({ draft: { photoIds: ['photo'] } });
});

it('does not recreate a deleted draft', async () => {
  const { id, surveys, drafts, closeDraft } = await openNewDraft();
  drafts.updateDraft(id, () => ({}));
  closeDraft();
  await surveys.deleteSurvey(id);

  expect(drafts.updateDraft(id, addPhoto)).toBe(false);
  expect(surveys.getRecord(id)).toBeUndefined();
});

it('refuses an update after Submit', async () => {
  const { id, surveys, drafts, draftStore } = await openNewDraft();
  await surveys.submitSurvey(draftStore.getDraft(), buildSurveyFields());

  expect(drafts.updateDraft(id, addPhoto)).toBe(false);
});

it('does not wait for a task of another draft', async () => {
  const { id, drafts } = await openNewDraft();
  drafts.addPendingTask('another-id', new Promise(() => {}));

  await expect(drafts.waitForPendingTasks(id)).resolves.toBe(true);
});

it('reports the rejection of a task that is added during the wait', async () => {
  const { id, drafts } = await openNewDraft();
  drafts.addPendingTask(id, new Promise(setImmediate));
  const result = drafts.waitForPendingTasks(id);

  drafts.addPendingTask(id, Promise.reject(new Error('Cannot decode the image')));

  await expect(result).resolves.toBe(false);
});

it('ignores a task that rejected before the wait', async () => {
  const { id, drafts } = await openNewDraft();
  drafts.addPendingTask(id, Promise.reject(new Error('Cannot decode the image')));
  await new Promise(setImmediate);

  await expect(drafts.waitForPendingTasks(id)).resolves.toBe(true);
});
