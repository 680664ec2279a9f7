import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { FailedRecord, PendingRecord } from '../../../models/survey/surveyRecord';
import { FailureNotice } from '../../sync/FailureNotice';
import { PhotoProgress } from '../../sync/PhotoProgress';
import { SessionExpiredNotice } from '../../sync/SessionExpiredNotice';

/** Explains what an unsent survey is waiting for. */
export function SendingState({ record }: { record: PendingRecord | FailedRecord }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  switch (record.status) {
    case 'failed':
      return <FailureNotice record={record} />;
    case 'uploading':
      return <PhotoProgress surveyId={record.id} />;
    case 'queued':
      return isOnline ? (
        <SessionExpiredNotice />
      ) : (
        <Notice
          tone="warning"
          icon={WifiOff}
          isAnnounced={false}
          message={t('sync.queuedOffline')}
        />
      );
  }
}
