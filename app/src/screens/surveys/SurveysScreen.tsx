import { useState, type ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SurveyList } from '../../features/surveys/list/SurveyList';
import { SurveyListHeader } from '../../features/surveys/list/SurveyListHeader';
import { SurveyListPlaceholder } from '../../features/surveys/list/SurveyListPlaceholder';
import { useEditedRecordListener } from '../../features/surveys/list/useEditedRecordListener';
import { useSurveySearch } from '../../features/surveys/list/useSurveySearch';
import { SyncNotices } from '../../features/sync/SyncNotices';
import { useRefreshControl } from '../../features/sync/useRefreshControl';
import { useServices } from '../../hooks/useServices';
import { useSurveyRecords } from '../../hooks/useSurveyRecords';
import type { SurveyRecord } from '../../models/survey/surveyRecord';

export function SurveysScreen(): ReactNode {
  const [query, setQuery] = useState<string | null>(null);
  const [revealedRecord, setRevealedRecord] = useState<SurveyRecord | null>(null);
  const records = useSurveySearch(useSurveyRecords(), query ?? '');
  const refreshControl = useRefreshControl(useServices().sync.refreshSurveys);

  useEditedRecordListener((record) => {
    setQuery(null);
    setRevealedRecord(record);
  });

  function handleChangeQuery(nextQuery: string | null): void {
    setQuery(nextQuery);
    setRevealedRecord(null);
  }

  const header = (
    <SurveyListHeader
      query={query}
      listedCount={records.length}
      onChangeQuery={handleChangeQuery}
    />
  );
  return (
    <Screen header={header}>
      {records.length > 0 ? (
        <SurveyList
          records={records}
          query={query}
          revealedRecord={revealedRecord}
          header={<SyncNotices className="px-4 pb-3" />}
          refreshControl={refreshControl}
        />
      ) : (
        <ScreenScrollView refreshControl={refreshControl}>
          <SyncNotices />
          <SurveyListPlaceholder isSearching={Boolean(query)} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
