import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import type { ValidatedRecord } from '../../models/survey/surveyRecord';
import type { PhotoService } from '../../services/photoService';
import { PhotoBackdrop } from './PhotoBackdrop';
import { ShareSheet } from './ShareSheet';
import { SurveyShareCard } from './SurveyShareCard';

interface SurveyShareSheetProps {
  record: ValidatedRecord;
  onDismiss: () => void;
}

/** Offline, a restored survey may have only the thumbnail of its first photo, or nothing. */
async function findCoverUri(
  photos: PhotoService,
  { id, survey }: ValidatedRecord,
): Promise<string | null> {
  const [photoId] = survey.photoIds;
  if (photoId === undefined) return null;
  return photos
    .getPhotoUri(id, photoId, 'full')
    .catch(() => photos.getPhotoUri(id, photoId, 'thumbnail'))
    .catch(() => null);
}

export function SurveyShareSheet({ record, onDismiss }: SurveyShareSheetProps): ReactNode {
  const { t } = useTranslation();
  const { photos } = useServices();
  const [photoState, setPhotoState] = useState<'decoding' | 'displayed' | 'failed'>('decoding');
  const { data: coverUri, isPending } = useQuery({
    queryKey: ['shareCover', record.id],
    queryFn: () => findCoverUri(photos, record),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });

  const backdrop =
    coverUri && photoState !== 'failed' ? (
      <PhotoBackdrop
        uri={coverUri}
        onDisplay={() => setPhotoState('displayed')}
        onError={() => setPhotoState('failed')}
      />
    ) : undefined;
  return (
    <ShareSheet
      title={t('share.surveyTitle')}
      isCardLoading={isPending || (Boolean(coverUri) && photoState === 'decoding')}
      onDismiss={onDismiss}
    >
      <SurveyShareCard survey={record.survey} backdrop={backdrop} />
    </ShareSheet>
  );
}
