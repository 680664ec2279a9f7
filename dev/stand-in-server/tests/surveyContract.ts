import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import type { CreateClient } from './contractClient';

export function defineSurveyContract(createClient: CreateClient) {
  it('counts five concurrent PUTs of one survey once', async () => {
    const client = await createClient();
    const id = randomUUID();

    await Promise.all(Array.from({ length: 5 }, () => client.putSurvey(id)));

    const expected = { surveys: 1, items: 12, kg: 2.5, areaM2: 200, debrisFree: 0, wildlife: 0 };
    assert.deepEqual(await client.getTotals(), expected);
  });

  for (const [revision, expectedCount] of [
    [1, 12],
    [2, 40],
    [3, 40],
  ]) {
    it(`holds ${expectedCount} items after revision ${revision} follows revision 2`, async () => {
      const client = await createClient();
      const id = randomUUID();
      await client.putSurvey(id, { revision: 2, itemCount: 12 });

      await client.putSurvey(id, { revision, itemCount: 40 });

      assert.equal((await client.getTotals()).items, expectedCount);
    });
  }

  it('names the field of a refused value', async () => {
    const client = await createClient();

    await assert.rejects(client.putSurvey(randomUUID(), { itemCount: 10_001 }), {
      status: 400,
      code: 'max_value',
      field: 'debrisCounts.0.count',
    });
  });

  it('answers 410 to a PUT after a DELETE, even of an unknown id', async () => {
    const client = await createClient();
    const id = randomUUID();

    await client.deleteSurvey(id);

    await assert.rejects(client.putSurvey(id), { status: 410, code: 'survey_deleted' });
  });

  it("answers 404 to a PUT of another owner's survey", async () => {
    const { id } = await (await createClient()).putSurvey(randomUUID());

    await assert.rejects((await createClient()).putSurvey(id), { status: 404, code: 'not_found' });
  });

  it('keeps a survey that another owner deletes', async () => {
    const client = await createClient();
    const survey = await client.putSurvey(randomUUID());

    await (await createClient()).deleteSurvey(survey.id);

    assert.deepEqual((await client.getChanges()).surveys, [survey]);
  });

  it('lists a deletion as a change after the cursor', async () => {
    const client = await createClient();
    const { id } = await client.putSurvey(randomUUID());
    const { nextCursor } = await client.getChanges();

    await client.deleteSurvey(id);

    const { surveys, deletedIds } = await client.getChanges(nextCursor);
    assert.deepEqual({ surveys, deletedIds }, { surveys: [], deletedIds: [id] });
  });

  it('returns the same cursor and the profile when nothing has changed', async () => {
    const client = await createClient();
    await client.putSurvey(randomUUID());
    const { nextCursor } = await client.getChanges();

    const changes = await client.getChanges(nextCursor);

    const { profile } = client.signIn;
    assert.deepEqual(changes, { surveys: [], deletedIds: [], nextCursor, hasMore: false, profile });
  });

  it('lists 101 changes as pages of 100 and 1', async () => {
    const client = await createClient();
    for (let index = 0; index < 101; index += 1) await client.putSurvey(randomUUID());

    const firstPage = await client.getChanges();
    const secondPage = await client.getChanges(firstPage.nextCursor);

    assert.deepEqual([firstPage.surveys.length, firstPage.hasMore], [100, true]);
    assert.deepEqual([secondPage.surveys.length, secondPage.hasMore], [1, false]);
  });
}
