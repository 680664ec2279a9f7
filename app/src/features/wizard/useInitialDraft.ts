import { useState } from 'react';
import { z } from 'zod';
import { useAdapters } from '../../hooks/useAdapters';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { createDraft } from '../../models/draft/createDraft';
import type { Draft } from '../../models/draft/draft';
import { createSiteDraft, createSiteDraftFromSurvey } from '../../models/site/siteDraft';
import { isValidatedRecord } from '../../models/survey/surveyRecord';

/** The stored draft, or a new one. Null when draftId is malformed or its survey is not a Draft. */
export function useInitialDraft(draftId: string, sourceSurveyId?: string): Draft | null {
  const { system } = useAdapters();
  const { surveys } = useServices();
  const { decimalSeparator } = useLocale();

  function createNewDraft(): Draft {
    const source = sourceSurveyId === undefined ? undefined : surveys.getRecord(sourceSurveyId);
    const site =
      source && isValidatedRecord(source)
        ? createSiteDraftFromSurvey(source.survey, system.createUuid(), decimalSeparator)
        : createSiteDraft(system.createUuid());
    return createDraft(draftId, site, new Date());
  }

  const [initialDraft] = useState(() => {
    const record = surveys.getRecord(draftId);
    if (record) {
      return record.status === 'draft' ? record.draft : null;
    }
    return z.uuid().safeParse(draftId).success ? createNewDraft() : null;
  });
  return initialDraft;
}
