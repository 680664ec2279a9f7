import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { buildJpeg } from '../../simulation/apiCalls';
import type { CreateClient } from './contractClient';

export function definePhotoContract(createClient: CreateClient) {
  async function putSurveyWithPhotoId() {
    const client = await createClient();
    const id = randomUUID();
    const photoId = randomUUID();
    return { client, id, photoId, survey: await client.putSurvey(id, { photoIds: [photoId] }) };
  }

  it('neither lists nor counts a survey that misses a photo', async () => {
    const { client, photoId, survey } = await putSurveyWithPhotoId();

    assert.deepEqual([survey.missingPhotoIds, survey.submittedAt], [[photoId], null]);
    assert.deepEqual((await client.getChanges()).surveys, []);
    assert.equal((await client.getTotals()).surveys, 0);
  });

  it('gives five concurrent uploads of the last photo one remoteId and one count', async () => {
    const { client, id, photoId } = await putSurveyWithPhotoId();

    const uploads = await Promise.all(
      Array.from({ length: 5 }, () => client.postPhoto(id, photoId)),
    );

    assert.equal(new Set(uploads.map(({ remoteId }) => remoteId)).size, 1);
    assert.equal((await client.getTotals()).surveys, 1);
  });

  it('returns the uploaded bytes', async () => {
    const { client, id, photoId } = await putSurveyWithPhotoId();

    await client.postPhoto(id, photoId);

    assert.deepEqual(await client.getPhoto(id, photoId), buildJpeg(photoId));
  });

  it('answers 404 to a photo that the survey does not list', async () => {
    const { client, id } = await putSurveyWithPhotoId();

    await assert.rejects(client.postPhoto(id, randomUUID()), { status: 404, code: 'not_found' });
  });

  it('answers 410 to a photo of a deleted survey', async () => {
    const { client, id, photoId } = await putSurveyWithPhotoId();

    await client.deleteSurvey(id);

    await assert.rejects(client.postPhoto(id, photoId), { status: 410, code: 'survey_deleted' });
  });

  it('drops a photo that the next revision does not list', async () => {
    const { client, id, photoId } = await putSurveyWithPhotoId();
    await client.postPhoto(id, photoId);

    await client.putSurvey(id, { revision: 2 });

    await assert.rejects(client.getPhoto(id, photoId), { status: 404 });
  });

  it("counts a submitted survey's next revision before its new photo arrives", async () => {
    const { client, id, photoId } = await putSurveyWithPhotoId();
    await client.postPhoto(id, photoId);

    await client.putSurvey(id, { revision: 2, itemCount: 40, photoIds: [photoId, randomUUID()] });

    assert.equal((await client.getTotals()).items, 40);
  });
}
