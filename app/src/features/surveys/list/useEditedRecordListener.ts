import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useSurveyRecords } from '../../../hooks/useSurveyRecords';
import type { SurveyRecord } from '../../../models/survey/surveyRecord';
import { findEditedRecord } from '../../../models/surveyList/findEditedRecord';

/** Calls listener when the screen regains focus, with the survey that was edited meanwhile. */
export function useEditedRecordListener(listener: (record: SurveyRecord) => void): void {
  const records = useSurveyRecords();
  const isFocused = useIsFocused();
  const previous = useRef({ records, isFocused });
  const editedRecord = useRef<SurveyRecord>(undefined);
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    if (!previous.current.isFocused) {
      editedRecord.current =
        findEditedRecord(previous.current.records, records) ?? editedRecord.current;
    }
    previous.current = { records, isFocused };
    if (isFocused && editedRecord.current) {
      notifyListener(editedRecord.current);
      editedRecord.current = undefined;
    }
  }, [records, isFocused]);
}
