import { z } from 'zod';
import { surveyChangesSchema } from '../../lib/api/responseSchemas';
import { surveyRequestSchema } from '../../models/survey/surveyRequestSchema';
import { TRANSITIONS, type Transition } from '../../models/sync/transitions';
import { createStoredValue } from '../../stores/storedValue';
import type { SurveyChanges } from '../../types/api';
import { receiveProfile } from './profileSync';
import type { SyncContext } from './syncContext';

// A page holds up to 100 surveys.
const PAGE_TIMEOUT_MS = 60_000;

interface ChangePuller {
  /** Whether this phone has ever pulled through to the last page. */
  isRestored(): Promise<boolean>;
  pullChanges(): Promise<void>;
}

function getPageTransitions(page: SurveyChanges): Record<string, Transition> {
  const transitionsById: Record<string, Transition> = {};
  for (const { id, submittedAt, ...fields } of page.surveys) {
    if (submittedAt === null) continue;
    const survey = surveyRequestSchema.safeParse(fields).data;
    transitionsById[id] = survey
      ? TRANSITIONS.receiveSurvey(survey, submittedAt)
      : TRANSITIONS.receiveUnreadableSurvey(fields, submittedAt);
  }
  for (const id of page.deletedIds) transitionsById[id] = TRANSITIONS.receiveTombstone;
  return transitionsById;
}

export function createChangePuller(context: SyncContext): ChangePuller {
  const { ownerId, adapters, api, surveyStore } = context;
  const storedCursor = createStoredValue(adapters.keyValueStore, {
    name: 'pullCursor',
    ownerId,
    schemaVersion: 1,
    schema: z.object({ cursor: z.number(), isRestored: z.boolean() }),
  });

  async function pullPage(cursor: number): Promise<SurveyChanges> {
    const page = await api.sendRequest(
      (client) => client.GET('/surveys', { params: { query: { cursor } } }),
      { schema: surveyChangesSchema, timeoutMs: PAGE_TIMEOUT_MS },
    );

    await surveyStore.commitTransitions(getPageTransitions(page));
    if (page.surveys.length + page.deletedIds.length > 0) context.notifyServerChange();
    await receiveProfile(context, page.profile);
    return page;
  }

  return {
    isRestored: async () => (await storedCursor.readValue())?.isRestored ?? false,

    async pullChanges() {
      // A change to a record that has not been read would overwrite it or miss it.
      if (!surveyStore.store.getState().isFullyLoaded) return;

      const storedValue = await storedCursor.readValue();
      const wasRestored = storedValue?.isRestored ?? false;
      let cursor = storedValue?.cursor ?? 0;
      let hasMore = true;

      while (hasMore) {
        const page = await pullPage(cursor);
        if (wasRestored && page.nextCursor === cursor) return;

        // The cursor advances only after its page is stored, so that a restart skips no change.
        cursor = page.nextCursor;
        hasMore = page.hasMore;
        await storedCursor.writeValue({ cursor, isRestored: wasRestored || !hasMore });
      }
    },
  };
}
