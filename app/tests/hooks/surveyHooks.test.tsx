import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { useSurveyRecords } from '../../src/hooks/useSurveyRecords';
import { useSurveyStorageState } from '../../src/hooks/useSurveyStorageState';
import { useSyncActivity } from '../../src/hooks/useSyncActivity';
import { ServicesContext } from '../../src/providers/ServicesContext';
import { buildDraftRecord } from '../support/surveyFactories';
import { startTestServices } from '../support/testServices';

const record = buildDraftRecord();

async function renderListHooks() {
  const { services } = await startTestServices({ records: [record] });
  const onRender = jest.fn();
  const { result } = renderHook(
    () => {
      onRender(useSurveyStorageState(), useSyncActivity());
      return useSurveyRecords();
    },
    {
      wrapper: ({ children }: PropsWithChildren) => (
        <ServicesContext value={services}>{children}</ServicesContext>
      ),
    },
  );
  return { services, result, onRender };
}

it('does not re-render the list when a draft is edited', async () => {
  const { services, onRender } = await renderListHooks();

  await act(async () => {
    services.surveys.saveDraft({ ...record.draft, step: 'debris' });
    await services.stopServices();
  });

  expect(onRender).toHaveBeenCalledTimes(1);
});

it("shows a draft's edits after flushDraft", async () => {
  const { services, result } = await renderListHooks();
  services.surveys.saveDraft({ ...record.draft, step: 'debris' });

  await act(() => services.surveys.flushDraft(record.id));

  expect(result.current).toMatchObject([{ draft: { step: 'debris' } }]);
});

it('returns no records after sign-out', async () => {
  const { services, result } = await renderListHooks();

  await act(() => services.session.signOut());

  expect(result.current).toEqual([]);
});
