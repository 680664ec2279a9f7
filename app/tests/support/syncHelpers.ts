import { randomUUID } from 'node:crypto';
import { waitUntil } from '../../../dev/simulation/waitUntil';
import { getPhotoPath } from '../../src/models/survey/photoPaths';
import type { SurveyFields } from '../../src/models/survey/surveyRecord';
import { requireScope } from '../../src/services/ownerScope';
import { buildDraft, buildSurveyFields } from './surveyFactories';
import type { TestServices } from './testServices';

export { waitUntil };

export function createIds(count: number): string[] {
  return Array.from({ length: count }, () => randomUUID());
}

export function getSurveysState(phone: TestServices) {
  return requireScope(phone.services.scopeStore).surveyStore.store.getState();
}

export function getSyncState(phone: TestServices) {
  return requireScope(phone.services.scopeStore).syncStore.getState();
}

export function getRecord(phone: TestServices, id: string) {
  return getSurveysState(phone).records.find((record) => record.id === id);
}

export function getStatus(phone: TestServices, id: string) {
  return getRecord(phone, id)?.status;
}

export function listRoutes(phone: TestServices, routePrefix = '') {
  const routes = phone.server.requests.map(({ route }) => route);
  return routes.filter((route) => route.startsWith(routePrefix));
}

/** Waits for the active sync run without requesting one. */
export function waitForIdleSync(phone: TestServices) {
  return waitUntil(() => !getSyncState(phone).isSyncing);
}

export function waitForHeldRequests(phone: TestServices, count = 1) {
  return waitUntil(() => phone.server.countHeldRequests() >= count);
}

/** Writes the photo files and taps Submit. Returns the survey's id. */
export async function submitSurvey(phone: TestServices, overrides: Partial<SurveyFields> = {}) {
  const fields = buildSurveyFields(overrides);
  const draft = buildDraft({ photoIds: fields.photoIds });
  for (const photoId of fields.photoIds) {
    const path = getPhotoPath(phone.ownerId, draft.id, photoId);
    await phone.adapters.fileStore.writeFile(path, `JPEG ${photoId}`);
  }
  await phone.services.surveys.submitSurvey(draft, fields);
  return draft.id;
}

export async function submitAndSync(phone: TestServices, overrides: Partial<SurveyFields> = {}) {
  const id = await submitSurvey(phone, overrides);
  await waitForIdleSync(phone);
  return id;
}

export async function advanceTime(phone: TestServices, durationMs: number) {
  phone.clock.advanceTime(durationMs);
  await waitForIdleSync(phone);
}

export async function setOnline(phone: TestServices, isOnline: boolean) {
  phone.adapters.connectivity.setOnline(isOnline);
  await waitForIdleSync(phone);
}

export async function fetchGlobalTotals(phone: TestServices) {
  const impact = await phone.services.api.sendRequest((client) => client.GET('/impact'));
  return impact.globalTotals;
}
