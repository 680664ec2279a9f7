import { randomUUID } from 'node:crypto';
import { getPhotoPath } from '../../app/src/models/survey/photoPaths';
import type { SurveyRecord, SurveyStatus } from '../../app/src/models/survey/surveyRecord';
import { buildDraft } from '../../app/tests/support/surveyFactories';
import { buildCurrentSurveyFields, buildJpeg, signInByEmail } from './apiCalls';
import type { Command } from './model';
import type { SimulatedPhone } from './simulatedPhone';

function listRecords(phone: SimulatedPhone, status: SurveyStatus): SurveyRecord[] {
  return phone.records.filter((record) => record.status === status);
}

/** Submits the open draft, or a new one, with a new count and some photos removed and added. */
export const submitSurvey: Command = async (phone, { model, random }) => {
  const { ownerId } = phone.scope;
  const openDraft = phone.records.find((record) => record.status === 'draft')?.draft;
  const keptPhotoIds = openDraft?.photoIds.filter(() => random.getInteger(3) > 0) ?? [];
  const newPhotoIds = Array.from({ length: random.getInteger(4) }, () => randomUUID());
  const photoIds = [...keptPhotoIds, ...newPhotoIds];
  const draft = { ...(openDraft ?? buildDraft()), photoIds };
  const itemCount = 1 + random.getInteger(500);

  for (const photoId of newPhotoIds) {
    const path = getPhotoPath(ownerId, draft.id, photoId);
    await phone.adapters.fileStore.writeFile(path, buildJpeg(photoId));
  }

  phone.services.surveys.saveDraft(draft);
  await phone.services.surveys.submitSurvey(draft, buildCurrentSurveyFields(itemCount, photoIds));
  model.submittedSurveys.set(draft.id, { ownerId, itemCount, photoIds });
};

export const editSurvey: Command = async (phone, { random }) => {
  const record = random.pickItem(listRecords(phone, 'failed'));
  if (record) await phone.services.surveys.editSurvey(record.id);
};

export const retrySurvey: Command = (phone, { random }) => {
  const record = random.pickItem(listRecords(phone, 'failed'));
  if (record) void phone.services.surveys.retrySurvey(record.id);
};

/** Prefers the last survey submitted, whose requests are the most likely to be in flight. */
export const deleteSurvey: Command = async (phone, { model, random }) => {
  const { surveys } = phone.services;
  const ids = [...model.submittedSurveys.keys()].filter(surveys.getRecord);
  const id = random.getInteger(3) > 0 ? ids.at(-1) : random.pickItem(ids);
  if (id === undefined) return;
  await surveys.deleteSurvey(id);
  model.deletions.set(id, phone);
};

export const refreshSurveys: Command = (phone) => void phone.services.sync.refreshSurveys();

/** Signs in as either account, more often the first, after a sign-out unless it has expired. */
export const signInAgain: Command = async (phone, { server, emails, random }) => {
  const { session } = phone.services;
  const email = random.pickItem([emails[0], ...emails]);
  if (phone.adapters.fileStore.isFull) return;
  if (session.store.getState().status !== 'expired') await session.signOut();
  await session.acceptSignIn(await signInByEmail(server.url, email));
};
