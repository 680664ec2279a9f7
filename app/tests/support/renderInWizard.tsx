import type { ReactElement } from 'react';
import { DraftProvider } from '../../src/features/wizard/DraftProvider';
import type { Draft } from '../../src/models/draft/draft';
import { renderWithProviders } from './renderWithProviders';
import { buildDraft, buildDraftRecord } from './surveyFactories';
import type { TestServicesOptions } from './testServices';

/** Renders element in an open wizard, without its navigator. The draft is already stored. */
export async function renderInWizard(
  element: ReactElement,
  { draft = buildDraft(), records = [], ...options }: TestServicesOptions & { draft?: Draft } = {},
) {
  const testServices = await renderWithProviders(
    <DraftProvider initialDraft={draft}>{element}</DraftProvider>,
    { ...options, records: [buildDraftRecord({ draft }), ...records] },
  );

  const getRecord = () => testServices.services.surveys.getRecord(draft.id);

  function getDraft() {
    const record = getRecord();
    if (record?.status !== 'draft') {
      throw new Error(`Survey ${draft.id} has status ${record?.status}; expected draft`);
    }
    return record.draft;
  }

  return { ...testServices, getRecord, getDraft };
}
